import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { getIdentityColors, getInitials } from './avatar-appearance';
import { Gradient } from './Gradient';
import { Text } from './Text';
import { palette } from './theme';

/** The user or chat that an avatar stands for. */
export interface AvatarSubject {
  id: string;
  name: string;
}

export function Avatar({ subject, size }: { subject: AvatarSubject; size: number }): ReactNode {
  return (
    <Gradient
      aria-hidden
      colors={getIdentityColors(subject.id).gradient}
      style={[styles.circle, { width: size, height: size, borderRadius: size / 2 }]}
    >
      <Text allowFontScaling={false} style={[styles.initials, { fontSize: size * 0.37 }]}>
        {getInitials(subject.name)}
      </Text>
    </Gradient>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  initials: { color: palette.white, fontWeight: '600' },
});
