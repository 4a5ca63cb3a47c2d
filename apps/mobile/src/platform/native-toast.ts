import { toast } from 'burnt';
import { AccessibilityInfo, Platform, ToastAndroid } from 'react-native';
import type { ToastKind } from './app-dependencies';

const IOS_DURATION_SECONDS = 3;
// The iOS toast has two lines and a maximum width, of which the icon takes a third.
const MAX_TEXT_LENGTH_WITH_ICON = 36;

export function showToast(text: string, kind: ToastKind): void {
  if (Platform.OS === 'android') {
    // burnt passes duration * 1000 to Android, which treats every value but LONG as SHORT.
    toast({ title: text, duration: (kind === 'error' ? ToastAndroid.LONG : ToastAndroid.SHORT) / 1000 });
    return;
  }
  const iconPreset = kind === 'success' ? 'done' : 'error';
  const preset = text.length > MAX_TEXT_LENGTH_WITH_ICON ? 'none' : iconPreset;
  toast({ title: text, preset, haptic: kind, duration: IOS_DURATION_SECONDS });
  // Unlike Android's toast, this one is not read by the screen reader.
  AccessibilityInfo.announceForAccessibility(text);
}
