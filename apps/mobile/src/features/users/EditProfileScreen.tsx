import type { ReactNode } from 'react';
import { t } from '../../i18n/translate';
import { FormScreen } from '../../ui/form/FormScreen';
import { navigateBack } from '../../ui/Header';
import { LoginSection } from '../settings/account/LoginSection';
import { ProfileForm } from './ProfileForm';

export function EditProfileScreen(): ReactNode {
  return (
    <FormScreen title={t('users.editProfile')}>
      <ProfileForm submitLabel={t('general.save')} onSaved={navigateBack} />
      <LoginSection />
    </FormScreen>
  );
}
