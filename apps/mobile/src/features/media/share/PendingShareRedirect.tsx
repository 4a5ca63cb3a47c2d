import { router } from 'expo-router';
import { useEffect } from 'react';
import { useServices } from '../../../shell/app-services';

/** Mounted with the main stack. Opens a share that arrived before the user had signed in and set up a profile. */
export function PendingShareRedirect(): null {
  const { incomingShare } = useServices();
  useEffect(() => {
    if (incomingShare.getItemCount() > 0) router.navigate('/share');
  }, [incomingShare]);
  return null;
}
