import type { ComponentType } from 'react';
import { useAccount } from '../../users/use-account';
import { FirstPasswordScreen } from './FirstPasswordScreen';

/** Returns the route component of a screen that asks for the password. An account without one sets it first. */
export function createPasswordRoute(ProtectedScreen: ComponentType): ComponentType {
  return function PasswordRoute() {
    return useAccount().hasPassword ? <ProtectedScreen /> : <FirstPasswordScreen />;
  };
}
