import type { ReactElement } from 'react';
import { useAppNavigation } from '@/hooks/common/useAppNavigation';
import { RoundButton } from './RoundButton';

export function WayBack({ isOnNight }: { isOnNight?: boolean }): ReactElement {
  const navigation = useAppNavigation();
  return (
    <RoundButton
      icon="chevron-left"
      label="Back"
      onPress={navigation.goBack}
      isOnNight={isOnNight}
    />
  );
}
