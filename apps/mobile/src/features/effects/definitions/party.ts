import { getEaseOut, getFadeInOut, getFadeOut } from '../easing';
import { NEON_COLORS, NIGHT_BACKDROP, SPECTRUM_COLORS } from '../effect-colors';
import type { EffectDefinition } from '../particles';
import { Ball, Note, SoapBubble } from '../svg-shapes';
import { Bar, Beam } from '../view-shapes';

const BAR_COUNT = 14;

export const lasers: EffectDefinition = {
  durationMs: 2800,
  backdrop: NIGHT_BACKDROP,
  layers: [
    {
      Shape: Beam,
      colors: NEON_COLORS,
      width: 2000,
      height: 24,
      count: 12,
      lifetime: 1,
      getPose: (time, { index, fraction }, { width, height }) => {
        'worklet';
        const side = index % 2 === 0 ? -1 : 1;
        const spread = (fraction - 0.5) * (0.8 + Math.sin(time * 13) * 0.45);
        const sweep = Math.sin(time * 9 + side) * 0.35;
        return {
          x: (side * width) / 2,
          y: height / 2,
          rotation: side * (Math.atan2(height, width) + spread + sweep),
          opacity: getFadeInOut(time, 0.15),
        };
      },
    },
  ],
};

export const music: EffectDefinition = {
  durationMs: 2800,
  layers: [
    {
      Shape: Bar,
      colors: ['#F0427C', '#B04BEA', '#5C7CFF'],
      width: 22,
      height: 440,
      count: BAR_COUNT,
      lifetime: 1,
      getPose: (time, { index, random: [frequency] }, { width, height }) => {
        'worklet';
        const level = Math.abs(Math.sin(time * (12 + frequency * 10) + index));
        return {
          x: width * ((index + 0.5) / BAR_COUNT - 0.5),
          y: height / 2,
          scaleY: (0.3 + level * 0.7) * getFadeInOut(time, 0.15),
        };
      },
    },
    {
      Shape: Note,
      colors: ['#F0427C', '#B04BEA', '#5C7CFF'],
      width: 52,
      height: 52,
      count: 12,
      lifetime: 0.55,
      getPose: (time, { index }, { width, height }) => {
        'worklet';
        const phase = time * 8 + (index % 2) * Math.PI;
        return {
          x: (width + 80) * (time - 0.5),
          y: height * (Math.sin(phase) * 0.14 - 0.2),
          rotation: Math.cos(phase) * 0.35,
          scale: 0.9 + Math.sin(time * 24) * 0.12,
        };
      },
    },
  ],
};

export const bubbles: EffectDefinition = {
  durationMs: 3000,
  layers: [
    {
      Shape: SoapBubble,
      colors: ['#2EB4FF', '#9B7BFF', '#1FC7C0'],
      width: 96,
      height: 96,
      count: 30,
      lifetime: 0.55,
      getPose: (time, { index, random: [column, row, depth] }, { width, height }) => {
        'worklet';
        const distance = getEaseOut(time, 1);
        const opacity = getFadeOut(time, 0.06);
        return {
          x: width * (0.5 - distance * (0.08 + column * 0.9)) + Math.sin(time * 7 + index) * 12,
          y: height * (0.5 - distance * (0.1 + row * 0.75) - time * 0.1),
          scale: distance * (0.35 + depth * 0.75) * (1.5 - opacity * 0.5),
          scaleY: 1 + Math.sin(time * 16 + index) * 0.07,
          opacity,
        };
      },
    },
  ],
};

export const bounce: EffectDefinition = {
  durationMs: 3000,
  layers: [
    {
      Shape: Ball,
      colors: SPECTRUM_COLORS,
      width: 60,
      height: 60,
      count: 14,
      lifetime: 0.65,
      getPose: (time, { index, random: [power, frequency] }, { width, height }) => {
        'worklet';
        const direction = index % 2 === 0 ? 1 : -1;
        const altitude = Math.abs(Math.cos(time * (6 + frequency * 4))) * (1 - time * 0.65);
        return {
          x: direction * (width + 80) * (time - 0.5),
          y: height / 2 - 30 - altitude * height * (0.6 + power * 0.4),
          rotation: direction * time * 12,
        };
      },
    },
  ],
};
