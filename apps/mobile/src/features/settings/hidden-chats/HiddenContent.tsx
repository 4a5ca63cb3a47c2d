import { type ReactNode, useEffect, useState } from 'react';
import { useServices } from '../../../shell/app-services';
import { useSubjectValue } from '../../../store/use-observable';
import { Screen } from '../../../ui/Screen';

/**
 * With isHidden, mounts children only after the hidden chats are unlocked. When they lock again, PinGate covers
 * this screen together with every screen and menu above it.
 */
export function HiddenContent({ isHidden, children }: { isHidden: boolean; children: ReactNode }): ReactNode {
  const { appLock } = useServices();
  const { areHiddenChatsLocked } = useSubjectValue(appLock.state);
  const isAccessible = !isHidden || !areHiddenChatsLocked;
  const [wasAccessible, setWasAccessible] = useState(isAccessible);
  if (isAccessible && !wasAccessible) setWasAccessible(true);

  useEffect(() => (isHidden ? appLock.registerHiddenScreen() : undefined), [appLock, isHidden]);

  return wasAccessible ? children : <Screen />;
}
