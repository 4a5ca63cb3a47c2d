import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar, type AvatarSubject } from './Avatar';
import { Text } from './Text';
import { SCREEN_PADDING } from './theme';
import { Touchable, type TouchableProps } from './Touchable';

export const AVATAR_ROW_HEIGHT = 60;

interface AvatarRowProps extends TouchableProps {
  subject: AvatarSubject;
  subtitle?: string;
  accessory?: ReactNode;
}

/** A user or a chat in a list. */
export function AvatarRow({ subject, subtitle, accessory, ...props }: AvatarRowProps): ReactNode {
  return (
    <Touchable feedback="highlight" {...props} style={styles.row}>
      <Avatar subject={subject} size={44} />
      <View style={styles.labels}>
        <Text variant="headline" numberOfLines={1} style={styles.label}>
          {subject.name}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="footnote" color="secondaryText" numberOfLines={1} style={styles.label}>
            {subtitle}
          </Text>
        )}
      </View>
      {accessory}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: AVATAR_ROW_HEIGHT,
    paddingHorizontal: SCREEN_PADDING,
    paddingVertical: 8,
  },
  labels: { flex: 1, gap: 2 },
  label: { textAlign: 'left' },
});
