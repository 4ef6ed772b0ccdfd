import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

export function useIsAppInFront(): boolean {
  const [isInFront, setIsInFront] = useState(AppState.currentState !== 'background');
  useEffect(() => {
    const changes = AppState.addEventListener('change', (state) =>
      setIsInFront(state !== 'background'),
    );
    return () => changes.remove();
  }, []);
  return isInFront;
}

/** Whether this screen is the one on show, in an app that is not in the background. */
export function useIsInFront(): boolean {
  const isFocused = useIsFocused();
  return useIsAppInFront() && isFocused;
}
