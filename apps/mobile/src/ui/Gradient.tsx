import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import { type GradientColors, primaryGradient } from './theme';

const TOP_LEFT = { x: 0, y: 0 };
const BOTTOM_RIGHT = { x: 1, y: 1 };

export function Gradient({
  colors = primaryGradient,
  ...props
}: ViewProps & { colors?: GradientColors }): ReactNode {
  return <LinearGradient colors={colors} start={TOP_LEFT} end={BOTTOM_RIGHT} {...props} />;
}
