import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { z } from 'zod';
import { AppText } from '@/components/common/AppText';
import { ButtonRow } from '@/components/common/ButtonRow';
import { FieldError } from '@/components/common/FieldError';
import { FormField } from '@/components/common/FormField';
import { Overlay } from '@/components/common/Overlay';
import { PillButton } from '@/components/common/PillButton';
import { RowCard } from '@/components/common/RowCard';
import { nameOfScene, openingOf } from '@/domain/script/display';
import { requiredText, TEXT_LIMITS } from '@/domain/text';
import type { Branch, Scene } from '@/types/script';

const formSchema = z.object({
  label: requiredText(TEXT_LIMITS.branchLabel, 'Write what the card says.'),
  targetSceneId: z.string().min(1, 'Choose a scene.'),
});

interface BranchSheetProps {
  /** Undefined for a new choice. */
  branch: Branch | undefined;
  targets: Scene[];
  onSave: (branch: Branch) => void;
  onRemove: () => void;
  onClose: () => void;
}

export function BranchSheet({
  branch,
  targets,
  onSave,
  onRemove,
  onClose,
}: BranchSheetProps): ReactElement {
  const { control, handleSubmit } = useForm({
    defaultValues: branch ?? { label: '', targetSceneId: '' },
    resolver: zodResolver(formSchema),
  });
  const target = useController({ control, name: 'targetSceneId' });

  const buttons = (
    <ButtonRow>
      {branch && <PillButton label="Remove" kind="caution" onPress={onRemove} />}
      <PillButton label="Save choice" onPress={handleSubmit((values) => onSave(values))} />
    </ButtonRow>
  );

  return (
    <Overlay
      hasForm
      kind="sheet"
      title={branch ? 'Edit choice' : 'New choice'}
      footer={buttons}
      onClose={onClose}
    >
      <FormField
        control={control}
        name="label"
        label="Label"
        placeholder="Cross the bridge"
        limit={TEXT_LIMITS.branchLabel}
        returnKeyType="done"
      />
      <AppText variant="label">Leads to</AppText>
      <FieldError message={target.fieldState.error?.message} />
      {targets.map((scene) => (
        <RowCard
          key={scene.id}
          name={nameOfScene(scene)}
          detail={openingOf(scene)}
          isSelected={scene.id === target.field.value}
          onPress={() => target.field.onChange(scene.id)}
        />
      ))}
    </Overlay>
  );
}
