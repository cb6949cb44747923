import { useCallback, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { RevealContext } from '../hooks/useRevealedMessage';
import { spacing } from '../theme';

/** A ScrollView that brings its error messages into view. */
const ScrollArea = ({ style, children, ...scrollViewProps }) => {
  const viewportRef = useRef(null);
  const scrollViewRef = useRef(null);
  const scrollOffsetRef = useRef(0);

  const revealView = useCallback(view => {
    viewportRef.current?.measureInWindow(
      (_x, viewportTop, _width, viewportHeight) =>
        view.measureInWindow((_viewX, viewTop, _viewWidth, viewHeight) => {
          const topDistance = viewTop - viewportTop - spacing.lg;
          const bottomDistance =
            topDistance + viewHeight + 2 * spacing.lg - viewportHeight;
          // The top edge takes priority when the view is taller than the viewport.
          const distance = Math.min(topDistance, Math.max(0, bottomDistance));
          if (distance !== 0) {
            scrollViewRef.current?.scrollTo({
              y: scrollOffsetRef.current + distance,
              animated: false,
            });
          }
        }),
    );
  }, []);

  const handleScroll = ({ nativeEvent }) => {
    scrollOffsetRef.current = nativeEvent.contentOffset.y;
  };

  return (
    <View
      collapsable={false}
      ref={viewportRef}
      style={[styles.viewport, style]}
    >
      <ScrollView
        keyboardShouldPersistTaps="handled"
        onScroll={handleScroll}
        ref={scrollViewRef}
        scrollEventThrottle={50}
        tabIndex={0}
        {...scrollViewProps}
      >
        <RevealContext value={revealView}>{children}</RevealContext>
      </ScrollView>
    </View>
  );
};

export default ScrollArea;

const styles = StyleSheet.create({
  viewport: { flexBasis: 0, flexGrow: 1, flexShrink: 1 },
});
