import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TextButton } from '../../ui/Button';
import { Section } from '../../ui/Section';
import { SectionRow } from '../../ui/SectionRow';
import { useReport } from '../reports/use-report';
import type { UserProps } from '../users/UserRoute';
import { useBlockAction } from './use-block-action';

export function BlockAndReportSection({ user }: UserProps): ReactNode {
  const blockAction = useBlockAction(user.id, user);
  const reportAction = useReport('user', user.id);
  return (
    <Section>
      <SectionRow {...blockAction} />
      <SectionRow {...reportAction} />
    </Section>
  );
}

/** Replaces the composer in the direct chat with a blocked user. */
export function UnblockButton({ user }: UserProps): ReactNode {
  const { label, onPress } = useBlockAction(user.id, user);
  return (
    <View style={styles.footer}>
      <TextButton label={label} onPress={onPress} />
    </View>
  );
}

const styles = StyleSheet.create({ footer: { paddingVertical: 6 } });
