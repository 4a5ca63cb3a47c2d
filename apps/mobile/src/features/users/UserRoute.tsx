import type { User } from '@messenger/protocol';
import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ComponentType } from 'react';
import { useClient } from '../../shell/app-services';
import { ConnectionBanner } from '../../shell/ConnectionBanner';
import { Header } from '../../ui/Header';
import { Screen } from '../../ui/Screen';
import { useUser } from './use-user';

export interface UserProps {
  user: User;
}

/** Returns a route component that passes UserScreen the live profile that the userId parameter names. */
export function createUserRoute(UserScreen: ComponentType<UserProps>): ComponentType {
  return function UserRoute() {
    const { userId } = useLocalSearchParams<{ userId: string }>();
    const client = useClient();
    const user = useUser(userId);
    if (userId === client.userId) return <Redirect href="/settings" />;
    if (user) return <UserScreen key={user.id} user={user} />;
    return (
      <Screen isGrouped>
        <Header />
        <ConnectionBanner />
      </Screen>
    );
  };
}
