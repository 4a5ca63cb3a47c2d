import { type Client, SessionManager } from '@messenger/client';
import type { Store } from '@reduxjs/toolkit';
import { createContext } from 'react';
import { BehaviorSubject } from 'rxjs';
import { type Calls, startCalls } from '../features/calls/start-calls';
import { startBackgroundSending } from '../features/media/background-sending';
import type { AttachRequest } from '../features/media/picker/attach-request';
import { VoicePlayer } from '../features/media/voice/voice-player';
import { startNotifications } from '../features/notifications/start-notifications';
import { type Appearance, loadAppearance } from '../features/settings/appearance/appearance';
import { AppLock } from '../features/settings/lock/app-lock';
import type { AppDependencies } from '../platform/app-dependencies';
import { createAppStore, type RootState } from '../store/store';
import { useRequiredContext } from '../ui/use-required-context';

/** What lives as long as the process. It runs without any screen, for example after a launch in the background. */
export interface AppServices extends AppDependencies {
  sessionManager: SessionManager;
  appLock: AppLock;
  calls: Calls;
  voicePlayer: VoicePlayer;
  appearance: BehaviorSubject<Appearance>;
  store: Store<RootState>;
  attachRequest: BehaviorSubject<AttachRequest | null>;
}

export function createAppServices(dependencies: AppDependencies): AppServices {
  const sessionManager = new SessionManager(dependencies);
  startNotifications(sessionManager, dependencies);
  startBackgroundSending(sessionManager, dependencies);
  const appLock = new AppLock(dependencies, sessionManager);
  const calls = startCalls(sessionManager, dependencies);
  return {
    ...dependencies,
    sessionManager,
    attachRequest: new BehaviorSubject<AttachRequest | null>(null),
    appLock,
    appearance: loadAppearance(dependencies),
    calls,
    voicePlayer: new VoicePlayer({ ...dependencies, sessionManager, appLock, calls }),
    store: createAppStore(sessionManager),
  };
}

export const ServicesContext = createContext<AppServices | null>(null);
export const SignedInClientContext = createContext<Client | null>(null);

export function useServices(): AppServices {
  return useRequiredContext(ServicesContext, 'ServicesContext');
}

/** Available on every screen that requires a session. */
export function useClient(): Client {
  return useRequiredContext(SignedInClientContext, 'SignedInClientContext');
}
