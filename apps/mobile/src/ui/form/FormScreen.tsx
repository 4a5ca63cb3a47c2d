import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Header } from '../Header';
import { Screen } from '../Screen';
import { Text } from '../Text';
import { SCREEN_PADDING } from '../theme';

interface FormScreenProps {
  title: string;
  description?: string;
  children: ReactNode;
}

export function FormScreen({ title, description, children }: FormScreenProps): ReactNode {
  return (
    <Screen>
      <Header title={title} />
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        {description && (
          <Text variant="subhead" color="secondaryText">
            {description}
          </Text>
        )}
        {children}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { gap: 14, padding: SCREEN_PADDING } });
