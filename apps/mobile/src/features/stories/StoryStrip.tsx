import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../../i18n/translate';
import { Avatar } from '../../ui/Avatar';
import { Text } from '../../ui/Text';
import { SCREEN_PADDING } from '../../ui/theme';
import { useAccount } from '../users/use-account';
import { getUserAvatar } from '../users/user-display';

export function StoryStrip(): ReactNode {
  const account = useAccount();
  return (
    <View style={styles.circle}>
      <Avatar subject={getUserAvatar(account)} size={56} />
      <Text variant="caption">{t('stories.myStory')}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: 88,
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SCREEN_PADDING,
    paddingVertical: 10,
  },
});
