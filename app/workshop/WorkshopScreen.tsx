import type { ReactElement } from 'react';
import { TabFrame } from '@/components/common/TabFrame';

export function WorkshopScreen(): ReactElement {
  return <TabFrame title="Workshop">{null}</TabFrame>;
}
