import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { Text } from '../Text';

export function ErrorText({ text }: { text?: string }): ReactNode {
  // iOS has no live regions.
  useEffect(() => {
    if (text) AccessibilityInfo.announceForAccessibility(text);
  }, [text]);

  if (!text) return null;
  return (
    <Text role="alert" variant="footnote" color="danger" style={styles.text}>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({ text: { paddingHorizontal: 4 } });
