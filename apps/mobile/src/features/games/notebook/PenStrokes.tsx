import { type ReactNode, useEffect } from 'react';
import Animated, { useAnimatedProps, useSharedValue, withDelay, withTiming } from 'react-native-reanimated';
import Svg, { G, Path, type PathProps } from 'react-native-svg';
import { CELL_UNITS, type Stroke } from './board-paths';

/** Leaves room for the strokes on the canvas's edge. */
const MARGIN_UNITS = 6;

const AnimatedPath = Animated.createAnimatedComponent(Path);

interface PenCanvasProps {
  rowCount: number;
  columnCount: number;
  cellSize: number;
  children: ReactNode;
}

/** Draws over the cells that start at its parent's top left corner. */
export function PenCanvas({ rowCount, columnCount, cellSize, children }: PenCanvasProps): ReactNode {
  const scale = cellSize / CELL_UNITS;
  const width = columnCount * CELL_UNITS + 2 * MARGIN_UNITS;
  const height = rowCount * CELL_UNITS + 2 * MARGIN_UNITS;
  const offset = -MARGIN_UNITS * scale;
  return (
    <Svg
      width={width * scale}
      height={height * scale}
      viewBox={`${-MARGIN_UNITS} ${-MARGIN_UNITS} ${width} ${height}`}
      style={{ position: 'absolute', left: offset, top: offset, pointerEvents: 'none' }}
    >
      {/* Strokes shrink less than their board, so that a small board stays legible. */}
      <G fill="none" strokeLinecap="round" strokeLinejoin="round" strokeWidth={2.2 / Math.sqrt(scale)}>
        {children}
      </G>
    </Svg>
  );
}

/** Draws any number of strokes as one native view. */
export function Strokes({ strokes, ...pathProps }: PathProps & { strokes: Stroke[] }): ReactNode {
  return strokes.length > 0 && <Path d={strokes.map((stroke) => stroke.path).join('')} {...pathProps} />;
}

interface AnimatedStrokeProps extends Pick<PathProps, 'stroke' | 'strokeWidth' | 'strokeOpacity'> {
  shape: Stroke;
  durationMs: number;
  delayMs?: number;
}

/** Draws shape from its start to its end, once, on the UI thread. Reanimated skips this under Reduce Motion. */
export function AnimatedStroke({
  shape: { path, length },
  durationMs,
  delayMs = 0,
  ...pathProps
}: AnimatedStrokeProps): ReactNode {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withDelay(delayMs, withTiming(1, { duration: durationMs })));
  }, [progress, delayMs, durationMs]);
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: length * (1 - progress.get()),
    // A dash of length 0 still shows its round cap.
    opacity: progress.get() > 0 ? 1 : 0,
  }));
  return (
    <AnimatedPath d={path} strokeDasharray={[length, length]} animatedProps={animatedProps} {...pathProps} />
  );
}
