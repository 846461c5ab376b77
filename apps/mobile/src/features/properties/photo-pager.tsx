import { type ReactNode, type Ref, useImperativeHandle, useRef, useState } from 'react';
import { type NativeScrollEvent, ScrollView, type ScrollViewInstance, StyleSheet, View } from 'react-native';

export interface PhotoPagerHandle {
  showPage: (index: number) => void;
}

interface PhotoPagerProps {
  pageCount: number;
  index: number;
  onIndexChange: (index: number) => void;
  renderPage: (index: number) => ReactNode;
  ref?: Ref<PhotoPagerHandle>;
}

/**
 * Fills its parent with pages that swipe sideways. Until the first swipe it draws only the first page,
 * so that a list of cards downloads one photo for each.
 */
export function PhotoPager({ pageCount, index, onIndexChange, renderPage, ref }: PhotoPagerProps): ReactNode {
  const scrollView = useRef<ScrollViewInstance>(null);
  const [size, setSize] = useState<{ width: number; height: number } | null>(null);
  const [drawnDistance, setDrawnDistance] = useState(0);

  useImperativeHandle(ref, () => ({
    showPage: (page) => scrollView.current?.scrollTo({ x: page * (size?.width ?? 0), animated: false }),
  }));

  function trackPage({ contentOffset, layoutMeasurement }: NativeScrollEvent): void {
    const page = Math.round(contentOffset.x / Math.max(layoutMeasurement.width, 1));
    setDrawnDistance(1);
    onIndexChange(Math.min(Math.max(page, 0), pageCount - 1));
  }

  return (
    <View
      style={StyleSheet.absoluteFill}
      // A screen below the top one can be laid out with no width, which would lose the scroll position.
      onLayout={({ nativeEvent: { layout } }) =>
        layout.width > 0 && setSize({ width: layout.width, height: layout.height })
      }
    >
      <ScrollView
        ref={scrollView}
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) => trackPage(nativeEvent)}
      >
        {Array.from({ length: pageCount }, (_, page) => (
          <View key={page} style={size}>
            {Math.abs(page - index) <= drawnDistance && renderPage(page)}
          </View>
        ))}
      </ScrollView>
    </View>
  );
}
