import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { z } from 'zod';
import { ButtonRow } from '@/components/common/ButtonRow';
import { FieldError } from '@/components/common/FieldError';
import { FormField } from '@/components/common/FormField';
import { Notice } from '@/components/common/Notice';
import { Overlay } from '@/components/common/Overlay';
import { PillButton } from '@/components/common/PillButton';
import { clipText, requiredText, TEXT_LIMITS } from '@/domain/text';
import type { RoleDraft } from '@/hooks/scripts/useScriptEditor';
import type { PuppetSummary } from '@/types/puppet';
import { PuppetStrip } from './PuppetStrip';

const formSchema = z.object({
  name: requiredText(TEXT_LIMITS.roleName, 'Give the role a name.'),
  puppetId: z.string().min(1, 'Choose a puppet.'),
});

const roleNameFor = ({ name }: PuppetSummary): string => clipText(name, TEXT_LIMITS.roleName);

export interface RoleActions {
  onSave: (draft: RoleDraft) => void;
  onRemove: (roleId: string) => void;
  onOpenWorkshop: () => void;
}

interface RolePickerProps extends RoleActions {
  draft: RoleDraft;
  /** The finished puppets. */
  puppets: PuppetSummary[];
  onClose: () => void;
}

export function RolePicker({
  draft,
  puppets,
  onSave,
  onRemove,
  onOpenWorkshop,
  onClose,
}: RolePickerProps): ReactElement {
  const { id } = draft;
  const { control, getValues, setValue, handleSubmit } = useForm({
    defaultValues: draft,
    resolver: zodResolver(formSchema),
  });
  const chosen = useController({ control, name: 'puppetId' });

  function handleChoose(puppet: PuppetSummary): void {
    const hasOwnName = !['', ...puppets.map(roleNameFor)].includes(getValues('name'));
    chosen.field.onChange(puppet.id);
    if (!hasOwnName) setValue('name', roleNameFor(puppet), { shouldValidate: true });
  }

  function closeAnd(action: () => void): void {
    onClose();
    action();
  }

  const handleSave = handleSubmit((values) => closeAnd(() => onSave({ id, ...values })));

  return (
    <Overlay hasForm kind="sheet" title={id ? 'Edit role' : 'New role'} onClose={onClose}>
      {puppets.length === 0 ? (
        <Notice message="You have no finished puppets. Carve and dye one, and it can take a role.">
          <PillButton label="Go to Workshop" onPress={() => closeAnd(onOpenWorkshop)} />
        </Notice>
      ) : (
        <>
          <FormField
            control={control}
            name="name"
            label="Role name"
            placeholder="Who is this in the story?"
            limit={TEXT_LIMITS.roleName}
            returnKeyType="done"
          />
          <PuppetStrip puppets={puppets} chosenId={chosen.field.value} onChoose={handleChoose} />
          <FieldError message={chosen.fieldState.error?.message} />
        </>
      )}
      <ButtonRow>
        {id && (
          <PillButton
            label="Remove role"
            kind="caution"
            onPress={() => closeAnd(() => onRemove(id))}
          />
        )}
        {puppets.length > 0 && <PillButton label="Save role" onPress={handleSave} />}
      </ButtonRow>
    </Overlay>
  );
}
