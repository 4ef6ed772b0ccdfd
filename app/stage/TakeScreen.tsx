import type { ReactElement } from 'react';
import { ScreenFrame } from '@/components/common/ScreenFrame';

export function TakeScreen(): ReactElement {
  return <ScreenFrame title="Take">{null}</ScreenFrame>;
}
