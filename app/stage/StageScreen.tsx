import type { ReactElement } from 'react';
import { TabFrame } from '@/components/common/TabFrame';

export function StageScreen(): ReactElement {
  return <TabFrame title="Stage">{null}</TabFrame>;
}
