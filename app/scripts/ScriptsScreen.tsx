import type { ReactElement } from 'react';
import { TabFrame } from '@/components/common/TabFrame';

export function ScriptsScreen(): ReactElement {
  return <TabFrame title="Scripts">{null}</TabFrame>;
}
