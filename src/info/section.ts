import type { TFunction } from 'i18next';
import type { ComponentType } from 'react';
import type { LiveSource } from '../live/Clock';
import type { Facts } from '../live/useFacts';
import type { GlyphName } from '../ui/Glyph';
import type { Fact, Row } from '../ui/rows';
import type { Accent } from '../ui/theme';

export interface Page {
  /** Pages with names get a picker. */
  name?: string;
  /** Drawn large at the top. Each is one of the rows too, where it can be copied and its reason read. */
  figures?: Fact[];
  rows: Row[];
  note?: string;
}

/** An information view, as data: where its records come from, and how they become rows. */
export interface Section<Fixed = unknown, Live = unknown> {
  icon: GlyphName;
  accent: Accent;
  facts?: Facts<Fixed>;
  live?: LiveSource<Live>;
  /** Drawn between the figures and the rows. */
  Chart?: ComponentType;
  pages(records: { facts: Fixed; live: Live }, t: TFunction): Page | Page[];
}
