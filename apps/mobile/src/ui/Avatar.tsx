import { Image } from 'expo-image';
import User from 'lucide-react-native/icons/user';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useMediaUri } from '../features/media/use-media';
import { getIdentityColors, getInitials } from './avatar-appearance';
import { Gradient } from './Gradient';
import { Text } from './Text';
import { palette } from './theme';

/** The user or chat that an avatar stands for. */
export interface AvatarSubject {
  id: string;
  name: string;
  avatarKey?: string | null;
}

function AvatarPicture({ avatarKey }: { avatarKey: string }): ReactNode {
  const { uri } = useMediaUri({ key: avatarKey }, 'thumbnail');
  if (!uri) return null;
  // expo-image's own disk cache would outlive a sign-out.
  return (
    <Image source={{ uri }} recyclingKey={avatarKey} cachePolicy="memory" style={StyleSheet.absoluteFill} />
  );
}

export function Avatar({ subject, size }: { subject: AvatarSubject; size: number }): ReactNode {
  return (
    <Gradient
      aria-hidden
      colors={getIdentityColors(subject.id).gradient}
      style={[styles.circle, { width: size, height: size, borderRadius: size / 2 }]}
    >
      {subject.name === '' ? (
        <User size={size / 2} color={palette.white} />
      ) : (
        <Text allowFontScaling={false} style={[styles.initials, { fontSize: size * 0.37 }]}>
          {getInitials(subject.name)}
        </Text>
      )}
      {subject.avatarKey && <AvatarPicture avatarKey={subject.avatarKey} />}
    </Gradient>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  initials: { color: palette.white, fontWeight: '600' },
});
