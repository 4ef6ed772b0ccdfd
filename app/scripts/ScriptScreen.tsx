import type { ReactElement } from 'react';
import { ScreenFrame } from '@/components/common/ScreenFrame';

export function ScriptScreen(): ReactElement {
  return <ScreenFrame title="Script">{null}</ScreenFrame>;
}
