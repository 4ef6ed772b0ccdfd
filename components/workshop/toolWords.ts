import type { IconName } from '@/components/common/Icon';
import { PALETTE } from '@/domain/puppet/dyes';
import { MOTIFS } from '@/domain/puppet/motifs';
import type { Kit, ToolId } from '@/types/editor';

export const TOOL_WORDS: Record<ToolId, { name: string; icon: IconName; how: string }> = {
  outline: { name: 'Outline', icon: 'draw', how: 'Draw one line right round the dark dots.' },
  trace: {
    name: 'Trace',
    icon: 'gesture-tap',
    how: 'Tap any pattern that is still faint to cut it.',
  },
  knife: { name: 'Knife', icon: 'box-cutter', how: 'Draw to cut. Two fingers zoom and move.' },
  punch: { name: 'Punch', icon: 'flower-outline', how: 'Tap to punch a hole.' },
  lattice: { name: 'Lattice', icon: 'grid', how: 'Tap an area, or draw a loop.' },
  mend: { name: 'Mend', icon: 'bandage', how: 'Tap any cut to close it again.' },
  fill: { name: 'Fill', icon: 'format-color-fill', how: 'Tap an area, or draw a loop.' },
  brush: { name: 'Brush', icon: 'brush', how: 'Paint with one finger.' },
};

/** What the dye or motif in hand stands for, if it stands for anything. */
export function meaningOf({ tool, dye, stamp, lattice }: Kit): string | undefined {
  const motifId = { punch: stamp, lattice }[tool as string];
  const isDyeing = tool === 'fill' || tool === 'brush';
  const chosen = isDyeing
    ? PALETTE.find(({ color }) => color === dye)
    : MOTIFS.find(({ id }) => id === motifId);
  return chosen && `${chosen.name}: ${chosen.meaning[0].toLowerCase()}${chosen.meaning.slice(1)}.`;
}
