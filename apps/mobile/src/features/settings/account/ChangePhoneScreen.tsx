import { changePhone } from '@messenger/client';
import { createPhoneSchema } from '@messenger/protocol';
import type { ReactNode } from 'react';
import { getRegionCode } from '../../../i18n/region';
import { useClient } from '../../../shell/app-services';
import { navigateBack } from '../../../ui/Header';
import { ChangeLoginForm } from './ChangeLoginForm';

export function ChangePhoneScreen(): ReactNode {
  const client = useClient();
  return (
    <ChangeLoginForm
      kind="phone"
      loginSchema={createPhoneSchema(getRegionCode())}
      onSubmit={({ login: phone, password }) => changePhone(client, { phone, password }).then(navigateBack)}
    />
  );
}
