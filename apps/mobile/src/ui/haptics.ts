import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

export function playHapticImpact(): void {
  impactAsync(ImpactFeedbackStyle.Medium).catch(console.error);
}
