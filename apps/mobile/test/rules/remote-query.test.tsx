import { act, renderHook, waitFor } from '@testing-library/react-native';
import { NEVER } from 'rxjs';
import { SignedInClientContext } from '../../src/shell/app-services';
import { useRemoteQuery } from '../../src/store/use-remote-query';

const client = { gateway: { connected: NEVER, isConnected: () => false } };

function ClientProvider({ children }) {
  return <SignedInClientContext value={client}>{children}</SignedInClientContext>;
}

/** Returns the state of a query that is reloading after firstRequest has settled. */
async function getReloadingState(firstRequest) {
  const fetchData = jest.fn(() => new Promise(() => undefined)).mockImplementationOnce(firstRequest);
  const { result } = renderHook(() => useRemoteQuery(fetchData), { wrapper: ClientProvider });
  await waitFor(() => expect(result.current.isLoading).toBe(false));

  act(() => result.current.reloadData());
  return result.current;
}

it('keeps its data during a reload', async () => {
  expect(await getReloadingState(() => Promise.resolve('data'))).toMatchObject({
    data: 'data',
    isLoading: false,
  });
});

it('replaces an error with the loading state during a reload', async () => {
  const { isLoading, error } = await getReloadingState(() => Promise.reject(new Error('request failed')));

  expect({ isLoading, error }).toEqual({ isLoading: true, error: undefined });
});
