import { type ReactNode, useEffect, useEffectEvent, useRef, useState } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { navigateBack } from '../../../ui/Header';
import { palette } from '../../../ui/theme';
import type { Size } from '../editor/geometry';
import type { MediaItem } from './media-items';
import { PhotoPage } from './PhotoPage';
import { VideoPage, VideoPoster } from './VideoPage';
import { ViewerHeader } from './ViewerHeader';
import type { PageProps } from './ZoomableView';

interface MediaPagerProps {
  title: string;
  items: MediaItem[];
  activeItem: MediaItem;
  onActiveItemChange: (item: MediaItem) => void;
}

export function MediaPager({ title, items, activeItem, onActiveItemChange }: MediaPagerProps): ReactNode {
  const windowSize = useWindowDimensions();
  // The bar of a minimized call makes the screen shorter than the window.
  const [viewport, setViewport] = useState<Size>(windowSize);
  const { width, height } = viewport;
  const listRef = useRef<FlatList<MediaItem>>(null);
  const activeIndex = items.indexOf(activeItem);
  const [initialIndex] = useState(activeIndex);
  const [isZoomed, setIsZoomed] = useState(false);
  const [showsControls, setShowsControls] = useState(true);

  function activateItem(index: number): void {
    const item = items[index];
    if (!item || item === activeItem) return;
    setIsZoomed(false);
    onActiveItemChange(item);
  }

  function scrollToItem(index: number): void {
    if (!items[index]) return;
    listRef.current?.scrollToIndex({ index, animated: false });
    activateItem(index);
  }

  // Adding or deleting an earlier message changes the active item's offset.
  const restoreScrollOffset = useEffectEvent(() =>
    listRef.current?.scrollToIndex({ index: activeIndex, animated: false }),
  );
  useEffect(() => restoreScrollOffset(), [items.length, width]);

  function renderPage(item: MediaItem): ReactNode {
    const isActive = item === activeItem;
    const props: PageProps = {
      item,
      viewport,
      isZoomed: isActive && isZoomed,
      onZoomChange: setIsZoomed,
      onTap: () => setShowsControls(!showsControls),
    };
    if (item.attachment.type === 'photo') return <PhotoPage {...props} showsControls={showsControls} />;
    return isActive ? <VideoPage {...props} showsControls={showsControls} /> : <VideoPoster {...props} />;
  }

  return (
    <View
      onLayout={({ nativeEvent }) => setViewport(nativeEvent.layout)}
      onAccessibilityEscape={navigateBack}
      style={styles.container}
    >
      <FlatList
        ref={listRef}
        horizontal
        pagingEnabled
        scrollEnabled={!isZoomed}
        showsHorizontalScrollIndicator={false}
        data={items}
        keyExtractor={(item) => item.id}
        getItemLayout={(_, index) => ({ index, length: width, offset: width * index })}
        initialScrollIndex={Math.min(initialIndex, items.length - 1)}
        initialNumToRender={1}
        windowSize={3}
        onScroll={({ nativeEvent }) => activateItem(Math.round(nativeEvent.contentOffset.x / width))}
        renderItem={({ item }) => (
          <View aria-hidden={item !== activeItem} style={{ width, height }}>
            {renderPage(item)}
          </View>
        )}
      />
      {showsControls && (
        <ViewerHeader
          title={title}
          item={activeItem}
          index={activeIndex}
          itemCount={items.length}
          onSelectIndex={scrollToItem}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ container: { flex: 1, backgroundColor: palette.black } });
