import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar, type AvatarSubject } from './Avatar';
import { Text } from './Text';

export function ProfileHeading({
  subject,
  subtitle,
}: {
  subject: AvatarSubject;
  subtitle?: string;
}): ReactNode {
  return (
    <View style={styles.heading}>
      <Avatar subject={subject} size={92} />
      <Text role="heading" variant="title" style={styles.name}>
        {subject.name}
      </Text>
      <Text variant="subhead" color="secondaryText" style={styles.subtitle}>
        {subtitle}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', gap: 4 },
  name: { alignSelf: 'stretch', marginTop: 8, textAlign: 'center' },
  subtitle: { alignSelf: 'stretch', textAlign: 'center' },
});
