import type { Ship } from '@messenger/protocol';
import { clampShip, getShipSize, GRID_SIZE } from '@messenger/sea-battle';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { t } from '../../../i18n/translate';
import { MIN_TOUCH_SIZE, useTheme } from '../../../ui/theme';
import { getGestureAlternativeProps, listMoveAlternatives } from '../../media/editor/accessibility-actions';
import { clampValue, type Point } from '../../media/editor/geometry';
import { describeShip } from '../game-text';
import { ShipMarks } from '../notebook/BoardMarks';
import { PenCanvas } from '../notebook/PenStrokes';

/** Less than the distance at which the page starts to scroll. */
const MIN_DRAG_DISTANCE = 4;
const DRAG_SCALE = 1.12;
const SNAP_TIMING = { duration: 140 };

interface DraggableShipProps {
  ship: Ship;
  index: number;
  cellSize: number;
  hasConflict: boolean;
  onChange: (ship: Ship) => void;
}

export function DraggableShip({
  ship,
  index,
  cellSize,
  hasConflict,
  onChange,
}: DraggableShipProps): ReactNode {
  const { colors } = useTheme();
  const { rowCount, columnCount } = getShipSize(ship);
  const left = ship.column * cellSize;
  const top = ship.row * cellSize;
  const touchMargin = Math.max(0, (MIN_TOUCH_SIZE - cellSize) / 2);
  const dragStart = useSharedValue<Point>({ x: left, y: top });
  const dragPosition = useSharedValue<Point | null>(null);

  function moveShip(row: number, column: number): void {
    onChange(clampShip({ ...ship, row, column }));
  }

  function rotateShip(): void {
    onChange(clampShip({ ...ship, isVertical: !ship.isVertical }));
  }

  const panGesture = Gesture.Pan()
    .withTestId(`ship-drag-${index}`)
    .minDistance(MIN_DRAG_DISTANCE)
    .onStart(() => dragStart.set({ x: left, y: top }))
    .onUpdate(({ translationX, translationY }) => {
      const previous = dragPosition.get() ?? dragStart.get();
      const x = clampValue(dragStart.get().x + translationX, 0, (GRID_SIZE - columnCount) * cellSize);
      const y = clampValue(dragStart.get().y + translationY, 0, (GRID_SIZE - rowCount) * cellSize);
      dragPosition.set({ x, y });
      const row = Math.round(y / cellSize);
      const column = Math.round(x / cellSize);
      if (row !== Math.round(previous.y / cellSize) || column !== Math.round(previous.x / cellSize)) {
        scheduleOnRN(moveShip, row, column);
      }
    })
    .onFinalize(() => dragPosition.set(null));
  const tapGesture = Gesture.Tap().onStart(() => scheduleOnRN(rotateShip));

  const animatedStyle = useAnimatedStyle(() => {
    const position = dragPosition.get();
    return {
      transform: [
        { translateX: position ? position.x : withTiming(left, SNAP_TIMING) },
        { translateY: position ? position.y : withTiming(top, SNAP_TIMING) },
        { scale: withTiming(position ? DRAG_SCALE : 1, SNAP_TIMING) },
      ],
    };
  });
  const accessibilityProps = getGestureAlternativeProps([
    { name: 'activate', label: t('games.placement.rotate'), onPress: rotateShip },
    ...listMoveAlternatives(({ x, y }) => moveShip(ship.row + Math.sign(y), ship.column + Math.sign(x))),
  ]);

  return (
    <GestureDetector gesture={Gesture.Race(panGesture, tapGesture)}>
      <Animated.View
        role="button"
        aria-label={describeShip(ship, hasConflict)}
        {...accessibilityProps}
        style={[styles.ship, { margin: -touchMargin, padding: touchMargin }, animatedStyle]}
      >
        <View style={{ width: columnCount * cellSize, height: rowCount * cellSize }}>
          <PenCanvas rowCount={rowCount} columnCount={columnCount} cellSize={cellSize}>
            <ShipMarks
              ships={[{ ...ship, row: 0, column: 0 }]}
              color={hasConflict ? colors.danger : colors.text}
            />
          </PenCanvas>
        </View>
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ ship: { position: 'absolute', left: 0, top: 0 } });
