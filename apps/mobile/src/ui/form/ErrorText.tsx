import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from '../Text';

export function ErrorText({ text }: { text?: string }): ReactNode {
  if (!text) return null;
  return (
    <Text role="alert" aria-live="polite" variant="footnote" color="danger" style={styles.text}>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({ text: { paddingHorizontal: 4 } });
