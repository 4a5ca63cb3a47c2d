import { type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { t } from '../../../i18n/translate';
import { navigateBack } from '../../../ui/Header';
import { getAccessibilityActionProps } from '../../../ui/Touchable';
import type { Point, Size } from '../editor/geometry';
import { getAspectRatio, getMediaItemLabel, type MediaItem } from './media-items';
import { clampZoomOffset, NO_ZOOM, scaleAroundPoint } from './zoom';

const DOUBLE_TAP_SCALE = 2.5;
const CLOSE_DISTANCE = 120;
const CLOSE_VELOCITY = 900;

export interface PageProps {
  item: MediaItem;
  viewport: Size;
  isZoomed: boolean;
  onZoomChange: (isZoomed: boolean) => void;
  onTap: () => void;
}

/** Zooms children by pinch and double tap, pans them while zoomed, and closes the screen on a downward swipe. */
export function ZoomableView({
  item,
  viewport,
  isZoomed,
  onZoomChange,
  onTap,
  children,
}: PageProps & { children: ReactNode }): ReactNode {
  const aspectRatio = getAspectRatio(item.attachment);
  const zoom = useSharedValue(NO_ZOOM);
  const closeOffset = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => {
    const { x, y, scale } = zoom.get();
    return {
      opacity: 1 - closeOffset.get() / viewport.height,
      transform: [{ translateX: x }, { translateY: y + closeOffset.get() }, { scale }],
    };
  });

  useEffect(() => {
    if (!isZoomed) zoom.set(withTiming(NO_ZOOM));
  }, [isZoomed, zoom]);

  function getOffsetFromCenter(x: number, y: number): Point {
    'worklet';
    return { x: x - viewport.width / 2, y: y - viewport.height / 2 };
  }

  function toggleZoom(focalPoint: Point): void {
    if (!isZoomed) {
      const scaledZoom = scaleAroundPoint(NO_ZOOM, DOUBLE_TAP_SCALE, focalPoint);
      zoom.set(withTiming(clampZoomOffset(scaledZoom, aspectRatio, viewport)));
    }
    onZoomChange(!isZoomed);
  }

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange, focalX, focalY }) => {
      const scaledZoom = scaleAroundPoint(
        zoom.get(),
        zoom.get().scale * scaleChange,
        getOffsetFromCenter(focalX, focalY),
      );
      zoom.set(clampZoomOffset(scaledZoom, aspectRatio, viewport));
    })
    .onEnd(() => scheduleOnRN(onZoomChange, zoom.get().scale > 1));

  const pan = Gesture.Pan()
    .enabled(isZoomed)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      const { x, y, scale } = zoom.get();
      zoom.set(clampZoomOffset({ x: x + changeX, y: y + changeY, scale }, aspectRatio, viewport));
    });

  const swipeDown = Gesture.Pan()
    .withTestId('viewer-swipe-down')
    .enabled(!isZoomed)
    .maxPointers(1)
    .activeOffsetY(12)
    .failOffsetX([-12, 12])
    .onUpdate(({ translationY }) => closeOffset.set(Math.max(0, translationY)))
    .onEnd(({ translationY, velocityY }, isCompleted) => {
      if (isCompleted && (translationY > CLOSE_DISTANCE || velocityY > CLOSE_VELOCITY)) {
        scheduleOnRN(navigateBack);
      } else closeOffset.set(withTiming(0));
    });

  const doubleTap = Gesture.Tap()
    .withTestId('viewer-double-tap')
    .numberOfTaps(2)
    .maxDelay(250)
    .maxDistance(24)
    .onEnd(({ x, y }) => scheduleOnRN(toggleZoom, getOffsetFromCenter(x, y)));

  const singleTap = Gesture.Tap()
    .maxDistance(10)
    .onEnd(() => scheduleOnRN(onTap));

  const gesture = Gesture.Race(
    Gesture.Simultaneous(pinch, pan),
    swipeDown,
    Gesture.Exclusive(doubleTap, singleTap),
  );
  const zoomAction = {
    label: t(isZoomed ? 'media.zoomOut' : 'media.zoomIn'),
    onPress: () => toggleZoom({ x: 0, y: 0 }),
  };
  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="img"
        aria-label={getMediaItemLabel(item)}
        {...getAccessibilityActionProps(zoomAction)}
        style={styles.viewport}
      >
        <Animated.View style={[styles.content, animatedStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { position: 'absolute', inset: 0, overflow: 'hidden' },
  content: { flex: 1, pointerEvents: 'none' },
});
