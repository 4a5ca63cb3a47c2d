import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../Button';
import { ErrorText } from './ErrorText';
import type { FormSubmission } from './use-app-form';

export function SubmitButton({
  form,
  ...buttonProps
}: {
  form: FormSubmission;
  label: string;
  isDestructive?: boolean;
}): ReactNode {
  return (
    <View style={styles.container}>
      <ErrorText text={form.errorText} />
      <Button {...buttonProps} isLoading={form.isSubmitting} onPress={form.submitForm} />
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: 12, marginTop: 6 } });
