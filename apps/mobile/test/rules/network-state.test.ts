import { observeNetwork } from '../../src/platform/device-state';

const Network = jest.requireActual('expo-network');

/** Returns what hasNetwork emits while the system reports each of networkTypes as connected. */
function collectEmissions(networkTypes: string[]) {
  const addListener = jest.spyOn(Network, 'addNetworkStateListener').mockImplementation();
  const getState = jest.spyOn(Network, 'getNetworkStateAsync').mockResolvedValue({});
  const emissions: boolean[] = [];
  observeNetwork().subscribe((hasNetwork) => emissions.push(hasNetwork));
  const [[publishState]] = addListener.mock.calls;
  addListener.mockRestore();
  getState.mockRestore();

  for (const type of networkTypes) publishState({ type, isConnected: true });
  return emissions;
}

it('reports a change from Wi-Fi to mobile data as a lost and a new network', () => {
  expect(collectEmissions(['WIFI', 'CELLULAR'])).toEqual([true, false, true]);
});

it('ignores a repeated report of the same network', () => {
  expect(collectEmissions(['WIFI', 'WIFI'])).toEqual([true]);
});
