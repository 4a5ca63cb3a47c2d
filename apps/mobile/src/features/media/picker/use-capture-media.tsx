import type { LocalMedia } from '@messenger/client';
import { useServices } from '../../../shell/app-services';
import { useOverlay } from '../../../ui/OverlayProvider';
import { PermissionSheet } from '../../../ui/PermissionNotice';

/** Returns a function that opens the system camera. Its result is empty if the user cancels or denies access. */
export function useCaptureMedia(): (type: 'photo' | 'video') => Promise<LocalMedia[]> {
  const { mediaPicker } = useServices();
  const { showOverlay } = useOverlay();
  return async (type) => {
    if (await mediaPicker.requestCameraPermission()) return mediaPicker.captureMedia(type);
    showOverlay(<PermissionSheet permission="camera" />);
    return [];
  };
}
