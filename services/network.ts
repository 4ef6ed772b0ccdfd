import { addEventListener, configure } from '@react-native-community/netinfo';
import type { NetworkState } from '@/types/services';

export function createPhoneNetwork(): NetworkState {
  // Left alone, NetInfo asks a Google server whether the internet can be reached.
  configure({ reachabilityShouldRun: () => false });

  return {
    // `isConnected` is null while unknown, which is no reason to refuse a request.
    watch: (listener) => addEventListener(({ isConnected }) => listener(isConnected !== false)),
  };
}
