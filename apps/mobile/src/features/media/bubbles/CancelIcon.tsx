import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ProgressRing } from '../../../ui/ProgressRing';

/** The progress (0 to 1) of a transfer, around the cross that cancels it. */
export function CancelIcon({ progress, color }: { progress: number; color: string }): ReactNode {
  return (
    <View>
      <ProgressRing progress={progress} size={38} color={color} />
      <View style={styles.cross}>
        <X size={18} color={color} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  cross: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
});
