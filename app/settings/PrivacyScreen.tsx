import type { ReactElement } from 'react';
import { ScreenFrame } from '@/components/common/ScreenFrame';

export function PrivacyScreen(): ReactElement {
  return <ScreenFrame title="Privacy">{null}</ScreenFrame>;
}
