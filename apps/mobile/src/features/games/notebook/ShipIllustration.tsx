import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G } from 'react-native-svg';
import { useTheme } from '../../../ui/theme';
import type { Stroke } from './board-paths';
import { AnimatedStroke } from './PenStrokes';

const STROKE_DURATION_MS = 420;
const STROKE_INTERVAL_MS = 170;

const HULL = { path: 'M49 108Q38 96 30 80Q120 86 212 76Q203 95 188 108', length: 270 };
const CABIN = { path: 'M80 82L82 62Q116 60 152 61L156 80M96 61L98 44Q113 42 130 44L132 60', length: 120 };
const GUNS = {
  path: 'M164 79Q166 67 176 68Q185 68 186 78M183 70L206 58M52 81Q54 71 62 71Q71 71 72 82M55 74L36 66',
  length: 40,
};
const WINDOWS = { path: 'M94 71h5M108 71h5M122 70h5M136 70h5M107 52h14', length: 15 };
const HATCHING = {
  path: 'M58 102l12-13M76 103l12-13M94 103l12-13M112 103l12-13M130 102l12-13M148 102l13-14M166 101l14-14',
  length: 21,
};
const WAVES = {
  path: 'M8 110q14 9 28-1q14 10 28 0q14 10 28 1q14 9 28-1q14 10 28 0q14 10 28 1q14 9 28-1q14 9 28 0M52 125q14 7 28 0M150 126q14 7 28-1',
  length: 260,
};
const MAST = { path: 'M114 43Q115 26 114 8', length: 36 };
const FLAG = { path: 'M116 9Q128 6 144 15Q129 18 116 25', length: 62 };
const STROKES: Stroke[] = [HULL, CABIN, GUNS, WINDOWS, HATCHING, WAVES, MAST, FLAG];

export function ShipIllustration(): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.illustration}>
      <Svg width={240} height={136} viewBox="0 0 240 136">
        <G fill="none" strokeWidth={2.4} strokeLinecap="round" strokeLinejoin="round">
          {STROKES.map((shape, index) => (
            <AnimatedStroke
              key={shape.path}
              shape={shape}
              delayMs={index * STROKE_INTERVAL_MS}
              durationMs={STROKE_DURATION_MS}
              stroke={shape === FLAG ? colors.danger : colors.text}
            />
          ))}
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ illustration: { alignSelf: 'center' } });
