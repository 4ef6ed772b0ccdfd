import { useEffect, useState } from 'react';
import { useServices } from '@/context/AppContext';

export function useIsOnline(): boolean {
  const { network } = useServices();
  const [isOnline, setIsOnline] = useState(true);
  useEffect(() => network.watch(setIsOnline), [network]);
  return isOnline;
}
