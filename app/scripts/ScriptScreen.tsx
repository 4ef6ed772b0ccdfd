import type { ReactElement } from 'react';
import { AppText } from '@/components/common/AppText';
import { FormField } from '@/components/common/FormField';
import { OverLimitDialog } from '@/components/common/OverLimitDialog';
import { PillButton } from '@/components/common/PillButton';
import { ScreenFrame } from '@/components/common/ScreenFrame';
import { RoleSection } from '@/components/scripts/RoleSection';
import { SceneList } from '@/components/scripts/SceneList';
import { TEXT_LIMITS } from '@/domain/text';
import { useScriptEditor } from '@/hooks/scripts/useScriptEditor';
import type { ScreenProps } from '@/types/navigation';

export function ScriptScreen({ route }: ScreenProps<'Script'>): ReactElement {
  const { script, control, hindrance, leaveQuestion, ...editor } = useScriptEditor(
    route.params.scriptId,
  );

  const footer = hindrance ? (
    <AppText variant="detail" tone="accentInk" isCentred>
      {hindrance} before it can be performed.
    </AppText>
  ) : (
    <PillButton label="Perform" icon="play" isLarge onPress={editor.perform} />
  );

  return (
    <ScreenFrame title="Script" footer={footer}>
      <SceneList
        scenes={script.scenes}
        onAdd={editor.addScene}
        onOpen={editor.openScene}
        onMove={editor.moveScene}
        onRemove={editor.removeScene}
      >
        <FormField
          control={control}
          name="title"
          label="Title"
          placeholder="The Scholar and the Fox"
          limit={TEXT_LIMITS.scriptTitle}
          returnKeyType="done"
        />
        <FormField
          control={control}
          name="premise"
          label="Premise"
          placeholder="What is the play about?"
          limit={TEXT_LIMITS.premise}
          multiline
        />
        <RoleSection
          roles={script.roles}
          puppets={editor.puppets}
          onSave={editor.saveRole}
          onRemove={editor.removeRole}
          onOpenWorkshop={editor.openWorkshop}
        />
      </SceneList>
      {leaveQuestion && <OverLimitDialog {...leaveQuestion} />}
    </ScreenFrame>
  );
}
