import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ProgressRing } from '../../../ui/ProgressRing';
import { MIN_TOUCH_SIZE } from '../../../ui/theme';
import { useTransferProgress } from '../use-media';

const ICON_BY_ACTION = { play: Play, pause: Pause, retry: RotateCw };

interface PlayIconProps {
  action: keyof typeof ICON_BY_ACTION;
  attachmentKey: string;
  color: string;
}

/** The icon of a play button, inside the ring of a running upload or download. */
export function PlayIcon({ action, attachmentKey, color }: PlayIconProps): ReactNode {
  const progress = useTransferProgress(attachmentKey);
  const Icon = ICON_BY_ACTION[action];
  return (
    <View style={styles.icon}>
      <Icon size={18} color={color} fill={action === 'retry' ? 'none' : color} />
      {progress !== undefined && (
        <View style={styles.ring}>
          <ProgressRing progress={progress} size={MIN_TOUCH_SIZE - 6} color={color} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  icon: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
  ring: { position: 'absolute' },
});
