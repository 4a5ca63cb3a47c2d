import { authEndpoints, type CodePurpose } from '@messenger/protocol';
import { sendRequest } from '../../api/send-request';
import type { ClientDependencies } from '../../dependencies';
import type { SessionManager } from './session-manager';

export interface PasswordCredentials {
  login: string;
  password: string;
}

interface CodeCredentials {
  email: string;
  code: string;
}

export async function signUp(manager: SessionManager, credentials: PasswordCredentials): Promise<void> {
  const body = { ...credentials, deviceName: manager.dependencies.deviceName };
  await manager.beginSession(await sendRequest(manager.dependencies, authEndpoints.signUp, { body }));
}

export async function signIn(manager: SessionManager, credentials: PasswordCredentials): Promise<void> {
  const body = { ...credentials, deviceName: manager.dependencies.deviceName };
  await manager.beginSession(await sendRequest(manager.dependencies, authEndpoints.signIn, { body }));
}

export async function signInWithCode(manager: SessionManager, credentials: CodeCredentials): Promise<void> {
  const body = { ...credentials, deviceName: manager.dependencies.deviceName };
  await manager.beginSession(await sendRequest(manager.dependencies, authEndpoints.signInWithCode, { body }));
}

export async function resetPassword(
  manager: SessionManager,
  credentials: CodeCredentials & { newPassword: string },
): Promise<void> {
  const body = { ...credentials, deviceName: manager.dependencies.deviceName };
  await manager.beginSession(await sendRequest(manager.dependencies, authEndpoints.resetPassword, { body }));
}

export async function requestCode(
  dependencies: ClientDependencies,
  email: string,
  purpose: CodePurpose,
): Promise<void> {
  await sendRequest(dependencies, authEndpoints.requestCode, { body: { email, purpose } });
}
