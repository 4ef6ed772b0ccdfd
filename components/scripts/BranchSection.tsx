import { useState, type ReactElement } from 'react';
import { Icon } from '@/components/common/Icon';
import { Notice } from '@/components/common/Notice';
import { RowCard } from '@/components/common/RowCard';
import { Section } from '@/components/common/Section';
import { nameOfScene, openingOf } from '@/domain/script/display';
import { MAX_BRANCHES } from '@/domain/script/schema';
import type { Branch, Scene } from '@/types/script';
import { AddButton } from './AddButton';
import { BranchSheet } from './BranchSheet';

interface BranchSectionProps {
  branches: Branch[];
  /** The scenes that a choice can lead to. */
  targets: Scene[];
  /** Where the play goes with no choice, or null where it ends. */
  following: Scene | null;
  onChange: (branches: Branch[]) => void;
}

export function BranchSection({
  branches,
  targets,
  following,
  onChange,
}: BranchSectionProps): ReactElement {
  // One past the last branch stands for a new one.
  const [editedIndex, setEditedIndex] = useState<number | null>(null);
  const hintWithNoChoice = following
    ? `With none, the play goes on to ${nameOfScene(following)}.`
    : 'The play ends here. One choice is enough to lead it on to another scene.';

  function putAt(index: number, replacement: Branch[]): void {
    setEditedIndex(null);
    onChange([...branches.slice(0, index), ...replacement, ...branches.slice(index + 1)]);
  }

  return (
    <Section
      title="Choices"
      hint={branches.length > 0 ? 'The performer picks where the story goes.' : hintWithNoChoice}
    >
      {branches.map(({ label, targetSceneId }, index) => {
        const target = targets.find(({ id }) => id === targetSceneId);
        return (
          <RowCard
            key={index}
            name={label}
            detail={target && `To ${nameOfScene(target)}: ${openingOf(target)}`}
            leading={<Icon name="sign-direction" tone="accentInk" />}
            onPress={() => setEditedIndex(index)}
          />
        );
      })}
      {targets.length === 0 ? (
        <Notice message="Add another scene to the script, and a choice can lead to it." />
      ) : (
        <AddButton
          noun="choice"
          count={branches.length}
          limit={MAX_BRANCHES}
          onPress={() => setEditedIndex(branches.length)}
        />
      )}
      {editedIndex !== null && (
        <BranchSheet
          branch={branches.at(editedIndex)}
          targets={targets}
          onSave={(branch) => putAt(editedIndex, [branch])}
          onRemove={() => putAt(editedIndex, [])}
          onClose={() => setEditedIndex(null)}
        />
      )}
    </Section>
  );
}
