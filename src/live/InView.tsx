import { createContext, useContext, useState, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import { createStore, useStore, type StoreApi } from 'zustand';

/** The padding around a part, in which nothing live is drawn. */
const EDGE = 12;

export type Viewport = StoreApi<{ top: number; height: number }>;

export const createViewport = (): Viewport => createStore(() => ({ top: 0, height: Infinity }));

export const ViewportContext = createContext(createViewport());
export const InViewContext = createContext(true);

/** A direct child of a LiveScrollView. Its beats rest while it is scrolled out of sight. */
export function InView({ children }: PropsWithChildren): ReactNode {
  const [box, setBox] = useState({ y: 0, height: Infinity });
  const inView = useStore(
    useContext(ViewportContext),
    ({ top, height }) => box.y + EDGE < top + height && box.y + box.height - EDGE > top,
  );
  return (
    <View onLayout={({ nativeEvent }) => setBox(nativeEvent.layout)}>
      <InViewContext value={inView}>{children}</InViewContext>
    </View>
  );
}
