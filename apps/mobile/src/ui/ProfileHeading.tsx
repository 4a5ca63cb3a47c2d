import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar, type AvatarSubject } from './Avatar';
import { Text } from './Text';

const NO_BREAK_SPACE = '\u00a0';

export function ProfileHeading({
  subject,
  subtitle,
}: {
  subject: AvatarSubject;
  /** An empty string reserves the line for a text that is still loading. */
  subtitle?: string;
}): ReactNode {
  return (
    <View style={styles.heading}>
      <Avatar subject={subject} size={92} />
      <Text role="heading" variant="title" style={styles.name}>
        {subject.name}
      </Text>
      <Text variant="subhead" color="secondaryText" style={styles.subtitle}>
        {subtitle === '' ? NO_BREAK_SPACE : subtitle}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', gap: 4 },
  name: { alignSelf: 'stretch', marginTop: 8, textAlign: 'center' },
  subtitle: { alignSelf: 'stretch', textAlign: 'center' },
});
