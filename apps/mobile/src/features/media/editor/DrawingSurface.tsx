import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedProps, useSharedValue } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { scheduleOnRN } from 'react-native-worklets';
import { t } from '../../../i18n/translate';
import { getGestureAlternativeProps } from './accessibility-actions';
import type { Stroke } from './edits';
import { invertMatrix, type Point, transformPoint, type Viewport } from './geometry';
import { buildStrokePath } from './scene';
import { STROKE_PROPS } from './SvgShapes';

const AnimatedPath = Animated.createAnimatedComponent(Path);
const ROW_NAMES = ['top', 'middle', 'bottom'] as const;

export interface Brush {
  color: string;
  /** In pt. */
  width: number;
}

interface DrawingSurfaceProps {
  viewport: Viewport;
  brush: Brush;
  onAddStroke: (stroke: Stroke) => void;
}

/** Shows the stroke under the finger, and reports it in source pixels when the finger lifts. */
export function DrawingSurface({ viewport, brush, onAddStroke }: DrawingSurfaceProps): ReactNode {
  const points = useSharedValue<Point[]>([]);
  const pathProps = useAnimatedProps(() => ({ d: buildStrokePath(points.get()) }));

  function addStroke(previewPoints: Point[], previewWidth: number): void {
    const inverseMatrix = invertMatrix(viewport.matrix);
    onAddStroke({
      points: previewPoints.map((point) => transformPoint(inverseMatrix, point)),
      color: brush.color,
      width: previewWidth / viewport.scale,
    });
    points.set([]);
  }

  function coverRow(rowIndex: number): void {
    const rowHeight = viewport.size.height / ROW_NAMES.length;
    const y = (rowIndex + 0.5) * rowHeight;
    addStroke(
      [
        { x: 0, y },
        { x: viewport.size.width, y },
      ],
      rowHeight + brush.width,
    );
  }

  const gesture = Gesture.Pan()
    .minDistance(0)
    .maxPointers(1)
    .onBegin(({ x, y }) => points.set([{ x, y }]))
    .onUpdate(({ x, y }) => points.set([...points.get(), { x, y }]))
    .onFinalize(() => scheduleOnRN(addStroke, points.get(), brush.width));
  const alternatives = ROW_NAMES.map((name, index) => ({
    label: t(`mediaEditor.cover.${name}`),
    onPress: () => coverRow(index),
  }));

  return (
    <GestureDetector gesture={gesture}>
      <View
        aria-label={t('mediaEditor.drawingArea')}
        {...getGestureAlternativeProps(alternatives)}
        style={StyleSheet.absoluteFill}
      >
        <Svg {...viewport.size}>
          <AnimatedPath
            {...STROKE_PROPS}
            animatedProps={pathProps}
            stroke={brush.color}
            strokeWidth={brush.width}
          />
        </Svg>
      </View>
    </GestureDetector>
  );
}
