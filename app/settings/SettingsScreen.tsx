import type { ReactElement } from 'react';
import { ScreenFrame } from '@/components/common/ScreenFrame';

export function SettingsScreen(): ReactElement {
  return <ScreenFrame title="Settings">{null}</ScreenFrame>;
}
