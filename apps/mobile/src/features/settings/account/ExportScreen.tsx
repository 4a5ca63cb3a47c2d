import { downloadExport } from '@messenger/client';
import { type ReactNode, useState } from 'react';
import { t } from '../../../i18n/translate';
import { useClient, useServices } from '../../../shell/app-services';
import { useRunAction } from '../../../shell/use-run-action';
import { Button } from '../../../ui/Button';
import { FormScreen } from '../../../ui/form/FormScreen';
import { Header } from '../../../ui/Header';
import { Screen } from '../../../ui/Screen';
import { IdentityPrompt } from '../lock/IdentityPrompt';

export function ExportScreen(): ReactNode {
  const client = useClient();
  const { mediaExporter } = useServices();
  const runAction = useRunAction();
  const [step, setStep] = useState<'idle' | 'verifying' | 'exporting'>('idle');

  async function exportData(): Promise<void> {
    setStep('exporting');
    try {
      await mediaExporter.shareFile(await downloadExport(client));
    } finally {
      setStep('idle');
    }
  }

  // The file includes the hidden chats, so each export needs the same proof as opening them.
  if (step === 'verifying') {
    return (
      <Screen avoidsKeyboard={false}>
        <Header title={t('settings.exportData')} />
        <IdentityPrompt onVerified={() => runAction(exportData())} />
      </Screen>
    );
  }
  return (
    <FormScreen title={t('settings.exportData')} description={t('settings.exportDescription')}>
      <Button
        label={t('settings.exportSubmit')}
        isLoading={step === 'exporting'}
        onPress={() => setStep('verifying')}
      />
    </FormScreen>
  );
}
