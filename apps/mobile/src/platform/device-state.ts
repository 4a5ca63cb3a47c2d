import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { AppState } from 'react-native';
import { BehaviorSubject } from 'rxjs';

export function observeNetwork(): BehaviorSubject<boolean> {
  const hasNetwork = new BehaviorSubject(true);
  let previousType: NetworkState['type'];
  function publishState({ isConnected = true, type }: NetworkState): void {
    // A change from Wi-Fi to mobile data breaks open sockets without closing them, so it counts as a lost network.
    if (hasNetwork.value && previousType && type !== previousType) hasNetwork.next(false);
    previousType = type;
    if (isConnected !== hasNetwork.value) hasNetwork.next(isConnected);
  }
  addNetworkStateListener(publishState);
  getNetworkStateAsync().then(publishState, console.error);
  return hasNetwork;
}

/** iOS reports `inactive` under a system dialog or the notification centre. That still counts as the foreground. */
export function observeForeground(): BehaviorSubject<boolean> {
  const isForeground = new BehaviorSubject(AppState.currentState !== 'background');
  AppState.addEventListener('change', (state) => {
    const isVisible = state !== 'background';
    if (isVisible !== isForeground.value) isForeground.next(isVisible);
  });
  return isForeground;
}
