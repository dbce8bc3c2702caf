import NetInfo from '@react-native-community/netinfo';
import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import type { Observable } from '../utils/observable';

// The default reachability check calls a third party. The price heartbeat does that job here.
NetInfo.configure({ reachabilityShouldRun: () => false });
onlineManager.setEventListener(setOnline =>
  NetInfo.addEventListener(state => setOnline(state.isConnected !== false)),
);

export const onlineState: Observable<boolean> = {
  getValue: () => onlineManager.isOnline(),
  subscribe: listener => onlineManager.subscribe(listener),
};

export function useIsOnline(): boolean {
  return useSyncExternalStore(onlineState.subscribe, onlineState.getValue);
}
