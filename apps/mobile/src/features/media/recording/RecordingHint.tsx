import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useServices } from '../../../shell/app-services';
import { Text } from '../../../ui/Text';
import { createThemedStyles } from '../../../ui/theme';

const HINT_DURATION_MS = 2500;

/** A tooltip above the composer. */
export function RecordingHint({ text, onHide }: { text: string; onHide: () => void }): ReactNode {
  const { clock } = useServices();
  const styles = useStyles();
  const handleTimeout = useEffectEvent(onHide);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(text);
    return clock.startTimer(HINT_DURATION_MS, () => handleTimeout());
  }, [clock, text]);

  return (
    <View>
      <View style={styles.hint}>
        <Text variant="footnote" color="background">
          {text}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  hint: {
    position: 'absolute',
    right: 8,
    bottom: 6,
    maxWidth: '94%',
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: 12,
    backgroundColor: colors.text,
    pointerEvents: 'none',
  },
}));
