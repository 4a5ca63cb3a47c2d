import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { AppState } from 'react-native';
import { BehaviorSubject } from 'rxjs';

export function observeNetwork(): BehaviorSubject<boolean> {
  const hasNetwork = new BehaviorSubject(true);
  function publishState({ isConnected = true }: NetworkState): void {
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
