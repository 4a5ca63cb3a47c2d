import { type User, userEndpoints } from '@messenger/protocol';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { type ComponentType, type ReactNode, useCallback } from 'react';
import { useClient } from '../../shell/app-services';
import { useRemoteQuery } from '../../store/use-remote-query';
import { RequestState } from '../../ui/EmptyState';
import { Header } from '../../ui/Header';
import { Screen } from '../../ui/Screen';
import { useUser } from './use-user';

// A cached profile appears sooner than this, which cancels the request.
const LOOKUP_DELAY_MS = 500;

export interface UserProps {
  user: User;
}

/** The user sync reports no failure, so this requests the profile to show why it is missing. */
function MissingUserScreen({ userId }: { userId: string }): ReactNode {
  const { api } = useClient();
  const { error, reloadData } = useRemoteQuery(
    useCallback(() => api.sendRequest(userEndpoints.getUser, { params: { userId } }), [api, userId]),
    LOOKUP_DELAY_MS,
  );
  return (
    <Screen isGrouped>
      <Header />
      <RequestState isLoading={false} error={error} reloadData={reloadData} />
    </Screen>
  );
}

/** Returns a route component that passes UserScreen the live profile that the userId parameter names. */
export function createUserRoute(UserScreen: ComponentType<UserProps>): ComponentType {
  return function UserRoute() {
    const { userId } = useLocalSearchParams<{ userId: string }>();
    const client = useClient();
    const user = useUser(userId);
    if (userId === client.userId) return <Redirect href="/settings" />;
    return user ? <UserScreen key={user.id} user={user} /> : <MissingUserScreen userId={userId} />;
  };
}
