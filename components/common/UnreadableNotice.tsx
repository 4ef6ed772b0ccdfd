import type { ReactElement } from 'react';
import { countOf } from '@/domain/text';
import type { RecordFault } from '@/repositories/records';
import { Notice } from './Notice';

interface UnreadableNoticeProps {
  /** What the records hold, such as "script". */
  noun: string;
  faults: RecordFault[];
}

export function UnreadableNotice({ noun, faults }: UnreadableNoticeProps): ReactElement | null {
  if (faults.length === 0) return null;
  const tooNew = faults.filter((fault) => fault === 'too-new').length;
  const damaged = faults.length - tooNew;
  const sentences = [
    damaged > 0 && `${countOf(damaged, noun)} could not be read.`,
    tooNew > 0 && `Update Lamphide to open ${countOf(tooNew, noun)} from a newer version.`,
    'Nothing has been changed or deleted.',
  ];
  return <Notice isError message={sentences.filter(Boolean).join(' ')} />;
}
