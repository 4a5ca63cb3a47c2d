import type { ComponentType } from 'react';
import type { GradientColors } from '../../ui/theme';

const GOLDEN_RATIO = 1.618034;

export interface Size {
  width: number;
  height: number;
}

export interface Particle {
  index: number;
  /** index / count of the layer. */
  fraction: number;
  /** A horizontal position in [0, 1) that is far from those of the adjacent indices. */
  column: number;
  /** Three constant pseudorandom values in [0, 1). */
  random: readonly [number, number, number];
  /** The interval of the effect's progress in which the particle is visible. */
  startProgress: number;
  lifetime: number;
}

/** x and y are offsets from the center of the canvas. rotation is in radians, clockwise. */
interface Pose {
  x: number;
  y: number;
  rotation?: number;
  scale?: number;
  /** Multiplies scale along the shape's own vertical axis. */
  scaleY?: number;
  opacity?: number;
}

/** A worklet. time runs from 0 to 1 over the particle's lifetime. */
type PoseFunction = (time: number, particle: Particle, canvas: Size) => Pose;

export interface ShapeProps {
  color: string;
}

export interface ParticleLayer extends Size {
  Shape: ComponentType<ShapeProps>;
  colors: readonly [string, ...string[]];
  count: number;
  /** A fraction of the effect's duration. The particles' starts are spread evenly over the remainder. */
  lifetime: number;
  /** The number of consecutive particles that share a start and a color. The default is 1. */
  groupSize?: number;
  getPose: PoseFunction;
}

export interface EffectDefinition {
  durationMs: number;
  /** Tints the screen behind particles that would not be visible on a light wallpaper. */
  backdrop?: GradientColors;
  /** In drawing order. */
  layers: readonly ParticleLayer[];
}

function getPseudorandom(seed: number): number {
  const value = Math.sin(seed * 12.9898) * 43758.5453;
  return value - Math.floor(value);
}

export function createParticles({ count, lifetime, groupSize = 1 }: ParticleLayer): Particle[] {
  const startInterval = (1 - lifetime) / Math.max(1, Math.ceil(count / groupSize) - 1);
  return Array.from({ length: count }, (_, index) => ({
    index,
    fraction: index / count,
    column: (index * GOLDEN_RATIO) % 1,
    random: [getPseudorandom(index + 1), getPseudorandom(index + 101), getPseudorandom(index + 201)],
    startProgress: Math.floor(index / groupSize) * startInterval,
    lifetime,
  }));
}

export function getParticleColor({ colors, groupSize = 1 }: ParticleLayer, index: number): string {
  return colors[Math.floor(index / groupSize) % colors.length] ?? colors[0];
}

interface ParticleStyle {
  opacity: number;
  transform: [
    { translateX: number },
    { translateY: number },
    { rotate: string },
    { scaleX: number },
    { scaleY: number },
  ];
}

export function getParticleStyle(
  progress: number,
  particle: Particle,
  canvas: Size,
  getPose: PoseFunction,
): ParticleStyle {
  'worklet';
  const time = Math.min(1, Math.max(0, (progress - particle.startProgress) / particle.lifetime));
  const { x, y, rotation = 0, scale = 1, scaleY = 1, opacity = 1 } = getPose(time, particle, canvas);
  return {
    opacity: time > 0 && time < 1 ? opacity : 0,
    transform: [
      { translateX: x },
      { translateY: y },
      { rotate: `${rotation.toFixed(4)}rad` },
      { scaleX: scale },
      { scaleY: scale * scaleY },
    ],
  };
}
