import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { palette } from '../../ui/theme';
import type { ShapeProps } from './particles';

// Each shape fills its parent. color is #RRGGBB, so that an alpha channel can be appended.

const LEFT = { x: 0, y: 0.5 };
const RIGHT = { x: 1, y: 0.5 };

export function Rectangle({ color }: ShapeProps): ReactNode {
  return <View style={[styles.fill, { backgroundColor: color }]} />;
}

export function GlowingDot({ color }: ShapeProps): ReactNode {
  return <View style={[styles.dot, { backgroundColor: color, boxShadow: `0 0 12px 3px ${color}` }]} />;
}

/** Points right. */
export function Streak({ color }: ShapeProps): ReactNode {
  return (
    <LinearGradient
      colors={[`${color}00`, color, palette.white]}
      locations={[0, 0.8, 1]}
      start={LEFT}
      end={RIGHT}
      style={styles.rounded}
    />
  );
}

export function Beam({ color }: ShapeProps): ReactNode {
  return (
    <LinearGradient
      colors={[`${color}00`, `${color}B3`, palette.white, `${color}B3`, `${color}00`]}
      locations={[0, 0.4, 0.5, 0.6, 1]}
      style={styles.fill}
    />
  );
}

export function Bar({ color }: ShapeProps): ReactNode {
  return <LinearGradient colors={[color, `${color}22`]} style={styles.rounded} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  dot: { flex: 1, borderRadius: 999 },
  rounded: { flex: 1, borderRadius: 999, overflow: 'hidden' },
});
