import { addEventListener, getLinkingURL } from 'expo-linking';
import { router } from 'expo-router';
import { useEffect, useRef } from 'react';
import { useAppSelector } from '../../store/store';

const INVITE_PATH = /\/join\/[^/?#]+/;

/** The router drops a link to a protected screen. This opens a dropped invite link once the user has a profile. */
export function useDeferredInvite(isSignedIn: boolean): void {
  const hasProfile = useAppSelector(({ session }) => Boolean(session.account?.displayName));
  const canOpenInvite = isSignedIn && hasProfile;
  const droppedUrlRef = useRef(canOpenInvite ? null : getLinkingURL());

  useEffect(() => {
    if (canOpenInvite) return;
    const subscription = addEventListener('url', ({ url }) => {
      droppedUrlRef.current = url;
    });
    return () => subscription.remove();
  }, [canOpenInvite]);

  useEffect(() => {
    if (!canOpenInvite) return;
    const invitePath = droppedUrlRef.current?.match(INVITE_PATH)?.[0];
    droppedUrlRef.current = null;
    if (invitePath) router.navigate(invitePath, { withAnchor: true });
  }, [canOpenInvite]);
}
