import { useState } from 'react';
import { useStore } from 'zustand';
import { useStores } from '@/context/AppContext';
import type { Script } from '@/types/script';

/** The script being edited. A deleted one is still given, for as long as its screen slides away. */
export function useScript(scriptId: string): Script {
  const script = useStore(useStores().scripts, (state) => state.find(scriptId));
  const [opened] = useState(script);
  if (!opened) throw new Error('There is no such script.');
  return script ?? opened;
}
