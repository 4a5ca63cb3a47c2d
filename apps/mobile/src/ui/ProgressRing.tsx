import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

interface ProgressRingProps {
  /** From 0 to 1. */
  progress: number;
  size: number;
  color: string;
  strokeWidth?: number;
}

/** An arc that grows clockwise from the top. */
export function ProgressRing({ progress, size, color, strokeWidth = 2.5 }: ProgressRingProps): ReactNode {
  const fraction = Math.min(Math.max(progress, 0), 1);
  const center = size / 2;
  const radius = center - strokeWidth / 2;
  const circumference = 2 * Math.PI * radius;
  const circle = { cx: center, cy: center, r: radius, fill: 'none', stroke: color, strokeWidth };
  return (
    <View
      accessible
      role="progressbar"
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(fraction * 100)}
    >
      <Svg width={size} height={size}>
        <Circle {...circle} strokeOpacity={0.25} />
        <Circle
          {...circle}
          strokeLinecap="round"
          strokeDasharray={[circumference, circumference]}
          strokeDashoffset={circumference * (1 - fraction)}
          transform={`rotate(-90 ${center} ${center})`}
        />
      </Svg>
    </View>
  );
}
