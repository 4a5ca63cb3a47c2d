import { type ReactNode, useEffect, useMemo } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { t } from '../../../i18n/translate';
import { palette } from '../../../ui/theme';
import { getGestureAlternativeProps, listMoveAlternatives, STEP_DISTANCE } from './accessibility-actions';
import { convertFrameToCrop, type CropHandle, dragFrame, findCropHandle, moveFrame } from './crop';
import { type Rect, type Size, transformRect, type Viewport } from './geometry';

/** The touch area extends this far beyond the image, which also keeps the corners clear of the back swipe. */
export const CROP_MARGIN = 28;
const BOTTOM_RIGHT_HANDLE: CropHandle = { horizontal: 'end', vertical: 'end' };
const CORNER_STYLES: ViewStyle[] = [
  { left: -4, top: -4, borderLeftWidth: 4, borderTopWidth: 4 },
  { right: -4, top: -4, borderRightWidth: 4, borderTopWidth: 4 },
  { left: -4, bottom: -4, borderLeftWidth: 4, borderBottomWidth: 4 },
  { right: -4, bottom: -4, borderRightWidth: 4, borderBottomWidth: 4 },
];

interface CropFrameProps {
  source: Size;
  crop: Rect;
  /** Shows the whole source. */
  viewport: Viewport;
  onChange: (crop: Rect) => void;
}

export function CropFrame({ source, crop, viewport, onChange }: CropFrameProps): ReactNode {
  const bounds = viewport.size;
  const savedFrame = useMemo(() => transformRect(viewport.matrix, crop), [viewport, crop]);
  const frame = useSharedValue(savedFrame);
  const handle = useSharedValue(BOTTOM_RIGHT_HANDLE);
  useEffect(() => frame.set(savedFrame), [frame, savedFrame]);

  function saveFrame(newFrame: Rect): void {
    onChange(convertFrameToCrop(newFrame, viewport, source));
  }

  function resizeFrame(x: number, y: number): void {
    saveFrame(dragFrame(savedFrame, BOTTOM_RIGHT_HANDLE, { x, y }, bounds));
  }

  const gesture = Gesture.Pan()
    .minDistance(1)
    .onBegin(({ x, y }) => handle.set(findCropHandle(savedFrame, { x: x - CROP_MARGIN, y: y - CROP_MARGIN })))
    .onUpdate(({ translationX: x, translationY: y }) =>
      frame.set(dragFrame(savedFrame, handle.get(), { x, y }, bounds)),
    )
    .onEnd(() => scheduleOnRN(saveFrame, frame.get()));
  const frameStyle = useAnimatedStyle(() => {
    const { x, y, width, height } = frame.get();
    return { left: x + CROP_MARGIN, top: y + CROP_MARGIN, width, height };
  });
  const scrimStyle = useAnimatedStyle(() => {
    const { x, y, width, height } = frame.get();
    return {
      borderLeftWidth: Math.max(0, x),
      borderTopWidth: Math.max(0, y),
      borderRightWidth: Math.max(0, bounds.width - x - width),
      borderBottomWidth: Math.max(0, bounds.height - y - height),
    };
  });
  const accessibilityProps = getGestureAlternativeProps([
    { label: t('mediaEditor.narrower'), onPress: () => resizeFrame(-STEP_DISTANCE, 0) },
    { label: t('mediaEditor.wider'), onPress: () => resizeFrame(STEP_DISTANCE, 0) },
    { label: t('mediaEditor.shorter'), onPress: () => resizeFrame(0, -STEP_DISTANCE) },
    { label: t('mediaEditor.taller'), onPress: () => resizeFrame(0, STEP_DISTANCE) },
    ...listMoveAlternatives((offset) => saveFrame(moveFrame(savedFrame, offset, bounds))),
  ]);
  const touchAreaSize = { width: bounds.width + 2 * CROP_MARGIN, height: bounds.height + 2 * CROP_MARGIN };

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={[styles.touchArea, touchAreaSize]}>
        <Animated.View style={[styles.scrim, scrimStyle]} />
        <Animated.View
          aria-label={t('mediaEditor.cropFrame')}
          aria-valuetext={t('mediaEditor.cropValue', { ...crop })}
          {...accessibilityProps}
          style={[styles.frame, frameStyle]}
        >
          <View style={[styles.grid, styles.columns]} />
          <View style={[styles.grid, styles.rows]} />
          {CORNER_STYLES.map((cornerStyle, index) => (
            <View key={index} style={[styles.corner, cornerStyle]} />
          ))}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  touchArea: { position: 'absolute' },
  scrim: { position: 'absolute', inset: CROP_MARGIN, borderColor: palette.scrim },
  frame: { position: 'absolute', borderWidth: 1, borderColor: palette.white },
  grid: { position: 'absolute', borderColor: palette.white, opacity: 0.4 },
  columns: { top: 0, bottom: 0, left: '33.3%', right: '33.3%', borderLeftWidth: 1, borderRightWidth: 1 },
  rows: { left: 0, right: 0, top: '33.3%', bottom: '33.3%', borderTopWidth: 1, borderBottomWidth: 1 },
  corner: { position: 'absolute', width: 24, height: 24, borderColor: palette.white },
});
