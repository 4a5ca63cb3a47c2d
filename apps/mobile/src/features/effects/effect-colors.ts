import type { GradientColors } from '../../ui/theme';

export const SPECTRUM_COLORS = ['#FF4560', '#FF8A2B', '#FFC61A', '#22C875', '#2E9BFF', '#9B5CFF'] as const;
export const NEON_COLORS = ['#FF4FA3', '#FFD84D', '#3DE8FF', '#7DFF8A', '#C58BFF'] as const;
export const FLAME_COLORS = ['#FF4B1F', '#FF8A1F', '#FFC233'] as const;
export const STAR_COLORS = ['#FFFFFF', '#FFE9A8', '#A8DCFF'] as const;

export const NIGHT_BACKDROP: GradientColors = ['#03062ECC', '#16004DB3'];
export const SNOW_BACKDROP: GradientColors = ['#173A7AD9', '#4A86CFB3'];
export const STORM_BACKDROP: GradientColors = ['#08122BCC', '#14284DB3'];
export const FIRE_BACKDROP: GradientColors = ['#FF8A1F1A', '#FF3B0F66'];
