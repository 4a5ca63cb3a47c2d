import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Gradient } from '../../ui/Gradient';
import { palette } from '../../ui/theme';

/** A badge in the top right corner of its parent. */
export function PremiumStar(): ReactNode {
  return (
    <Gradient testID="premium-star" style={styles.badge}>
      <Star size={10} color={palette.white} fill={palette.white} />
    </Gradient>
  );
}

const styles = StyleSheet.create({
  badge: { position: 'absolute', top: 2, right: 2, padding: 4, borderRadius: 9 },
});
