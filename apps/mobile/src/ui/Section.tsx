import { Children, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { createThemedStyles, SCREEN_PADDING } from './theme';

/** The scrolling body of a screen that is made of Section cards. */
export function SectionScrollView({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.scrollContent}>
      {children}
    </ScrollView>
  );
}

interface SectionProps {
  title?: string;
  footer?: string;
  children: ReactNode;
}

export function Section({ title, footer, children }: SectionProps): ReactNode {
  const styles = useStyles();
  const rows = Children.toArray(children);
  if (rows.length === 0) return null;
  return (
    <View style={styles.section}>
      {title && (
        <Text role="heading" variant="label" color="secondaryText" style={styles.note}>
          {title}
        </Text>
      )}
      <View style={styles.card}>
        {rows.map((row, index) => (
          <View key={index} style={index > 0 && styles.separator}>
            {row}
          </View>
        ))}
      </View>
      {footer && (
        <Text variant="footnote" color="secondaryText" style={styles.note}>
          {footer}
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  scrollContent: { gap: 18, padding: SCREEN_PADDING, paddingTop: 0 },
  section: { gap: 6 },
  note: { paddingHorizontal: 14 },
  card: { borderRadius: 14, overflow: 'hidden', backgroundColor: colors.card },
  separator: { borderTopWidth: StyleSheet.hairlineWidth, borderTopColor: colors.separator },
}));
