import type { ReactElement } from 'react';
import { ScreenFrame } from '@/components/common/ScreenFrame';

export function LessonScreen(): ReactElement {
  return <ScreenFrame title="Lesson">{null}</ScreenFrame>;
}
