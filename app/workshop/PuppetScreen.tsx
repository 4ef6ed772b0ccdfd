import type { ReactElement } from 'react';
import { ScreenFrame } from '@/components/common/ScreenFrame';

export function PuppetScreen(): ReactElement {
  return <ScreenFrame title="Puppet">{null}</ScreenFrame>;
}
