import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { ButtonRow } from '@/components/common/ButtonRow';
import { FormField } from '@/components/common/FormField';
import { Overlay } from '@/components/common/Overlay';
import { PillButton } from '@/components/common/PillButton';
import { useStores } from '@/context/AppContext';
import { requiredText, TEXT_LIMITS } from '@/domain/text';
import type { PuppetSummary } from '@/types/puppet';

const formSchema = z.object({
  name: requiredText(TEXT_LIMITS.puppetName, 'Give the puppet a name.'),
});

interface RenameDialogProps {
  puppet: PuppetSummary;
  onClose: () => void;
}

export function RenameDialog({ puppet, onClose }: RenameDialogProps): ReactElement {
  const { rename } = useStores().puppets.getState();
  const { control, handleSubmit } = useForm({
    mode: 'onChange',
    defaultValues: { name: puppet.name },
    resolver: zodResolver(formSchema),
  });
  const handleSave = handleSubmit(({ name }) => {
    rename(puppet.id, name);
    onClose();
  });

  return (
    <Overlay hasForm kind="dialog" title="Name your puppet" onClose={onClose}>
      <FormField
        control={control}
        name="name"
        label="Name"
        limit={TEXT_LIMITS.puppetName}
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
        onSubmitEditing={() => handleSave()}
      />
      <ButtonRow>
        <PillButton label="Cancel" kind="secondary" onPress={onClose} />
        <PillButton label="Save" onPress={handleSave} />
      </ButtonRow>
    </Overlay>
  );
}
