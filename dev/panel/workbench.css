.workbench {
  display: flex;
  flex: 1;
  justify-content: center;
  gap: 32px;
  min-height: 0;
  color-scheme: light dark;
  background: light-dark(#e9e9ee, #101014);
  font:
    14px system-ui,
    sans-serif;
  color: light-dark(#1c1b1f, #e6e1e5);
}
.stage {
  display: flex;
  flex: 1;
  flex-direction: column;
  min-width: 0;
}
.stage > header {
  display: flex;
  align-items: center;
  justify-content: space-between;
  height: 28px;
  padding: 0 8px;
  font-size: 12px;
  white-space: nowrap;
}
.phone,
.phone > main {
  position: relative;
  display: flex;
  flex: 1;
  flex-direction: column;
  min-height: 0;
  overflow: hidden;
}
/* On Android, a covered stack screen keeps its layout. The web stack's display: none would measure list rows as 0. */
.phone [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

.panel {
  display: none;
  box-sizing: border-box;
  padding: 12px;
  overflow-y: auto;
  background: inherit;
}
.panel fieldset {
  min-width: 0;
  margin: 0 0 12px;
  border: 1px solid #8886;
  border-radius: 6px;
}
.panel legend {
  font-weight: 600;
}
.panel label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  min-height: 26px;
}
.panel [role='alert'] {
  color: light-dark(#b3261e, #f2b8b5);
}
.overlay {
  position: absolute;
  top: 76%;
  left: 0;
  padding: 8px;
  border-radius: 12px;
  background: light-dark(#f3edf7, #2c2831);
  box-shadow: 0 0 0 1px #8886;
  color: light-dark(#49454f, #cac4d0);
  font-size: 12px;
  line-height: 17px;
  cursor: grab;
  touch-action: none;
  user-select: none;
}

.overlay div {
  display: flex;
  justify-content: space-between;
  gap: 12px;
}

.overlay b {
  color: light-dark(#6750a4, #d0bcff);
}

.sheet {
  position: absolute;
  inset: 30% 0 0;
  display: flex;
  flex-direction: column;
  padding: 0 16px;
  border-radius: 16px 16px 0 0;
  background: light-dark(#fff, #2b2930);
  box-shadow: 0 0 0 100vh #0007;
}
.sheet h2 {
  font-size: 14px;
  overflow-wrap: anywhere;
}
.sheet pre {
  flex: 1;
  margin: 0;
  overflow: auto;
  font-size: 12px;
}

@media (width < 900px) {
  .unfolded .panel {
    position: fixed;
    inset: 45% 0 0;
    display: block;
    border-top: 1px solid #888;
  }
}

@media (width >= 900px) {
  .stage {
    flex: 0 0 390px;
    max-height: 872px;
    margin: 8px 0 16px;
  }
  .stage > header button {
    display: none;
  }
  .phone {
    border-radius: 18px;
    box-shadow: 0 0 0 4px #44424a;
  }
  .panel {
    display: block;
    width: 340px;
  }
}
