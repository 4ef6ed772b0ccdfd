import type { ReactElement } from 'react';
import { ScreenFrame } from '@/components/common/ScreenFrame';

export function TemplatesScreen(): ReactElement {
  return <ScreenFrame title="Templates">{null}</ScreenFrame>;
}
