import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import {
  FlatList,
  StyleSheet,
  useWindowDimensions,
  View,
  type LayoutRectangle,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
} from 'react-native';

export type PageSize = { width: number; height: number };

type PhotoPagerProps = {
  photoNames: string[];
  initialIndex?: number;
  renderPhoto: (photoName: string, index: number, size: PageSize) => ReactElement;
  onIndexChange: (index: number) => void;
  ref?: Ref<FlatList<string>>;
};

/** Fills its parent with one swipeable page for each photo. Only nearby pages are decoded. */
export function PhotoPager({
  photoNames,
  initialIndex,
  renderPhoto,
  onIndexChange,
  ref,
}: PhotoPagerProps): ReactNode {
  const windowSize = useWindowDimensions();
  const [layout, setLayout] = useState<LayoutRectangle | null>(null);
  const { width, height } = layout ?? windowSize;

  function reportIndex({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    // iOS reports offsets beyond both ends while it bounces.
    const index = Math.round(nativeEvent.contentOffset.x / width);
    onIndexChange(Math.min(Math.max(index, 0), photoNames.length - 1));
  }

  return (
    <View
      onLayout={({ nativeEvent }) => {
        // A screen under another one can be laid out at zero size.
        if (nativeEvent.layout.width > 0) setLayout(nativeEvent.layout);
      }}
      style={StyleSheet.absoluteFill}
    >
      <FlatList
        ref={ref}
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        data={photoNames}
        keyExtractor={(photoName) => photoName}
        renderItem={({ item, index }) => renderPhoto(item, index, { width, height })}
        getItemLayout={(_data, index) => ({ index, length: width, offset: width * index })}
        initialScrollIndex={initialIndex}
        initialNumToRender={1}
        windowSize={3}
        onScroll={reportIndex}
        scrollEventThrottle={32}
      />
    </View>
  );
}
