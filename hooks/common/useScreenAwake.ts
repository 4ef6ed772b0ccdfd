import { useKeepAwake } from 'expo-keep-awake';

export function useScreenAwake(): void {
  // Android rejects letting go once the activity has closed, when it no longer matters.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
}
