import type { ReactElement } from 'react';
import { TabFrame } from '@/components/common/TabFrame';

export function LearnScreen(): ReactElement {
  return <TabFrame title="Learn">{null}</TabFrame>;
}
