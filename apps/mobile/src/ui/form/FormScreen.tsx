import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Header } from '../Header';
import { Screen } from '../Screen';
import { Text } from '../Text';
import { SCREEN_PADDING } from '../theme';
import { FormScrollView } from './FormScrollView';

interface FormBodyProps {
  description?: string;
  children: ReactNode;
}

export function FormBody({ description, children }: FormBodyProps): ReactNode {
  return (
    <FormScrollView contentContainerStyle={styles.content}>
      {description && (
        <Text variant="subhead" color="secondaryText">
          {description}
        </Text>
      )}
      {children}
    </FormScrollView>
  );
}

export function FormScreen({ title, ...bodyProps }: FormBodyProps & { title: string }): ReactNode {
  return (
    <Screen avoidsKeyboard={false}>
      <Header title={title} />
      <FormBody {...bodyProps} />
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { gap: 14, padding: SCREEN_PADDING } });
