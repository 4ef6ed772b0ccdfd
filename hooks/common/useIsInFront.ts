import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

/** Whether this screen is the one on show, in an app that is not in the background. */
export function useIsInFront(): boolean {
  const [isAppInFront, setIsAppInFront] = useState(AppState.currentState !== 'background');
  useEffect(() => {
    const changes = AppState.addEventListener('change', (state) =>
      setIsAppInFront(state !== 'background'),
    );
    return () => changes.remove();
  }, []);
  return useIsFocused() && isAppInFront;
}
