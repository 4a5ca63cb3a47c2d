import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Avatar, type AvatarSubject } from '../../ui/Avatar';
import { MAX_COMPACT_FONT_SCALE, Text } from '../../ui/Text';
import { createThemedStyles, storyRingGradient } from '../../ui/theme';
import { Touchable, type TouchableProps } from '../../ui/Touchable';

export const RING_SIZE = 66;
const AVATAR_SIZE = 56;
const BOTTOM_LEFT = { x: 0, y: 1 };
const TOP_RIGHT = { x: 1, y: 0 };

interface StoryCircleProps extends TouchableProps {
  subject: AvatarSubject;
  caption: string;
  ring: 'unwatched' | 'watched' | 'muted' | 'none';
  /** Drawn over the ring. */
  children?: ReactNode;
}

export function StoryCircle({ subject, caption, ring, children, ...props }: StoryCircleProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable {...props} style={styles.circle}>
      <View style={[styles.picture, ring === 'muted' && styles.muted]}>
        {ring === 'unwatched' && (
          <LinearGradient
            colors={storyRingGradient}
            start={BOTTOM_LEFT}
            end={TOP_RIGHT}
            style={styles.ring}
          />
        )}
        {ring === 'watched' && <View style={[styles.ring, styles.watchedRing]} />}
        <View style={styles.gap}>
          <Avatar subject={subject} size={AVATAR_SIZE} />
        </View>
        {children}
      </View>
      <Text variant="caption" numberOfLines={1} maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
        {caption}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  circle: { width: 76, alignItems: 'center', gap: 4, paddingHorizontal: 2 },
  picture: { width: RING_SIZE, height: RING_SIZE, alignItems: 'center', justifyContent: 'center' },
  muted: { opacity: 0.45 },
  ring: { position: 'absolute', inset: 0, borderRadius: RING_SIZE / 2 },
  watchedRing: { backgroundColor: colors.separator },
  gap: { padding: 2.5, borderRadius: RING_SIZE / 2, backgroundColor: colors.background },
}));
