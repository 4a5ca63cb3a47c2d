import { type ReactNode, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import Svg from 'react-native-svg';
import { scheduleOnRN } from 'react-native-worklets';
import { t } from '../../../i18n/translate';
import { getGestureAlternativeProps, listMoveAlternatives } from './accessibility-actions';
import type { Label, LabelTransform } from './edits';
import { clampValue, invertMatrix, type Point, type Rect, transformPoint, type Viewport } from './geometry';
import { moveLabel } from './labels';
import { buildLabelShapes } from './scene';
import { SvgShapes } from './SvgShapes';

/** Makes room for the second finger of a pinch. */
const TOUCH_MARGIN = 24;
const MIN_PREVIEW_SCALE = 0.5;
const MAX_PREVIEW_SCALE = 4;
const SCALE_STEP = 1.2;
const ANGLE_STEP_RADIANS = Math.PI / 12;

interface MovableLabelProps {
  label: Label;
  crop: Rect;
  viewport: Viewport;
  onTransform: (transform: LabelTransform) => void;
  onPress: () => void;
}

export function MovableLabel({ label, crop, viewport, onTransform, onPress }: MovableLabelProps): ReactNode {
  const inverseMatrix = invertMatrix(viewport.matrix);
  const transform = useSharedValue(label.transform);
  useEffect(() => transform.set(label.transform), [transform, label.transform]);

  function getMovedTransform(offset: Point): LabelTransform {
    'worklet';
    const { x, y } = transformPoint(viewport.matrix, transform.get().center);
    return moveLabel(
      transform.get(),
      transformPoint(inverseMatrix, { x: x + offset.x, y: y + offset.y }),
      crop,
    );
  }

  function getScaledTransform(factor: number): LabelTransform {
    'worklet';
    const previewScale = transform.get().scale * factor * viewport.scale;
    return {
      ...transform.get(),
      scale: clampValue(previewScale, MIN_PREVIEW_SCALE, MAX_PREVIEW_SCALE) / viewport.scale,
    };
  }

  function getRotatedTransform(angleRadians: number): LabelTransform {
    'worklet';
    return { ...transform.get(), angleRadians: transform.get().angleRadians + angleRadians };
  }

  function commitTransform(): void {
    'worklet';
    scheduleOnRN(onTransform, transform.get());
  }

  const panGesture = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => transform.set(getMovedTransform({ x: changeX, y: changeY })))
    .onEnd(commitTransform);
  const pinchGesture = Gesture.Pinch()
    .onChange(({ scaleChange }) => transform.set(getScaledTransform(scaleChange)))
    .onEnd(commitTransform);
  const rotationGesture = Gesture.Rotation()
    .onChange(({ rotationChange }) => transform.set(getRotatedTransform(rotationChange)))
    .onEnd(commitTransform);
  const tapGesture = Gesture.Tap().onStart(() => scheduleOnRN(onPress));

  const width = label.size.width + 2 * TOUCH_MARGIN;
  const height = label.size.height + 2 * TOUCH_MARGIN;
  const animatedStyle = useAnimatedStyle(() => {
    const { center, scale, angleRadians } = transform.get();
    const { x, y } = transformPoint(viewport.matrix, center);
    return {
      transform: [
        { translateX: x - width / 2 },
        { translateY: y - height / 2 },
        { rotate: `${angleRadians + (viewport.rotation * Math.PI) / 180}rad` },
        { scale: scale * viewport.scale },
      ],
    };
  });
  const accessibilityProps = getGestureAlternativeProps([
    { name: 'activate', label: t('mediaEditor.editText'), onPress },
    ...listMoveAlternatives((offset) => onTransform(getMovedTransform(offset))),
    { label: t('mediaEditor.enlarge'), onPress: () => onTransform(getScaledTransform(SCALE_STEP)) },
    { label: t('mediaEditor.shrink'), onPress: () => onTransform(getScaledTransform(1 / SCALE_STEP)) },
    { label: t('mediaEditor.rotate'), onPress: () => onTransform(getRotatedTransform(ANGLE_STEP_RADIANS)) },
  ]);

  return (
    <GestureDetector
      gesture={Gesture.Race(Gesture.Simultaneous(panGesture, pinchGesture, rotationGesture), tapGesture)}
    >
      <Animated.View
        role="button"
        aria-label={label.text}
        {...accessibilityProps}
        style={[styles.label, animatedStyle]}
      >
        <Svg width={width} height={height} viewBox={`${-width / 2} ${-height / 2} ${width} ${height}`}>
          <SvgShapes shapes={buildLabelShapes(label)} />
        </Svg>
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ label: { position: 'absolute', left: 0, top: 0 } });
