import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { t } from '../../i18n/translate';
import { ConfirmationSheet } from '../ActionSheet';
import { useOverlay } from '../OverlayProvider';
import type { FormSubmission } from './use-app-form';

/** Asks before the screen is left while form has unsaved changes. */
export function DiscardConfirmation({ form }: { form: FormSubmission }): ReactNode {
  const navigation = useNavigation();
  const { showOverlay } = useOverlay();

  usePreventRemove(form.hasUnsavedChanges, ({ data }) => {
    const discardAction = {
      icon: Trash,
      label: t('general.discardChanges'),
      isDestructive: true,
      onPress: () => navigation.dispatch(data.action),
    };
    showOverlay(<ConfirmationSheet title={t('general.discardChangesQuestion')} action={discardAction} />);
  });

  return null;
}
