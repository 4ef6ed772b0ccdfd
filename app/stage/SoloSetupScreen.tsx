import type { ReactElement } from 'react';
import { ScreenFrame } from '@/components/common/ScreenFrame';

export function SoloSetupScreen(): ReactElement {
  return <ScreenFrame title="SoloSetup">{null}</ScreenFrame>;
}
