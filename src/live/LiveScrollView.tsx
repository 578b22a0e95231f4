import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { createViewport, ViewportContext } from './InView';

/** A scroll view that tells its InView children where it is. */
export function LiveScrollView({ children }: PropsWithChildren): ReactNode {
  const [viewport] = useState(createViewport);
  return (
    <ScrollView
      scrollEventThrottle={16}
      onLayout={({ nativeEvent }) => viewport.setState({ height: nativeEvent.layout.height })}
      onScroll={({ nativeEvent }) => viewport.setState({ top: nativeEvent.contentOffset.y })}
    >
      <ViewportContext value={viewport}>{children}</ViewportContext>
    </ScrollView>
  );
}
