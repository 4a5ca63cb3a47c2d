import { type Device, settingsEndpoints } from '@messenger/protocol';
import { useCallback } from 'react';
import { useClient } from '../../../shell/app-services';
import { useRemoteQuery } from '../../../store/use-remote-query';

export function useDevices(): ReturnType<typeof useRemoteQuery<{ devices: Device[] }>> {
  const { api } = useClient();
  return useRemoteQuery(useCallback(() => api.sendRequest(settingsEndpoints.listDevices, {}), [api]));
}
