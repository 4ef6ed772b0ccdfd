import type { ReactElement } from 'react';
import { ChoiceRow } from '@/components/common/ChoiceRow';
import { FormField } from '@/components/common/FormField';
import { OverLimitDialog } from '@/components/common/OverLimitDialog';
import { ScreenFrame } from '@/components/common/ScreenFrame';
import { ScrollPage } from '@/components/common/ScrollPage';
import { Section } from '@/components/common/Section';
import { StoredPicture } from '@/components/common/StoredPicture';
import { BranchSection } from '@/components/scripts/BranchSection';
import { SceneBackdrops } from '@/components/scripts/SceneBackdrops';
import { STYLES } from '@/domain/script/backdrops';
import { nameOfScene, selectedBackdropPath } from '@/domain/script/display';
import { TEXT_LIMITS } from '@/domain/text';
import { useSceneEditor } from '@/hooks/scripts/useSceneEditor';
import type { ScreenProps } from '@/types/navigation';
import { SCENE_STYLES } from '@/types/script';

const STYLE_OPTIONS = SCENE_STYLES.map((value) => ({ value, label: STYLES[value].name }));

export function SceneScreen({ route }: ScreenProps<'Scene'>): ReactElement {
  const { scene, otherScenes, following, control, leaveQuestion, change } = useSceneEditor(
    route.params,
  );
  const backdropPath = selectedBackdropPath(scene);

  return (
    <ScreenFrame title={nameOfScene(scene)}>
      <ScrollPage>
        {backdropPath && <StoredPicture path={backdropPath} icon="image-filter-hdr" isStage />}
        <FormField
          control={control}
          name="narration"
          label="Narration"
          placeholder="What the storyteller says. It shows as subtitles."
          limit={TEXT_LIMITS.narration}
          multiline
        />
        <Section
          title="Backdrop"
          hint="Painted from the premise, the prompt and the style. Only those words are sent."
        >
          <FormField
            control={control}
            name="prompt"
            label="Scene prompt"
            placeholder="A stone bridge under a full moon"
            limit={TEXT_LIMITS.scenePrompt}
            multiline
          />
          <ChoiceRow
            label="Style"
            options={STYLE_OPTIONS}
            chosen={scene.style}
            onChoose={(style) => change({ style })}
          />
          <SceneBackdrops scene={scene} />
        </Section>
        <BranchSection
          branches={scene.branches}
          targets={otherScenes}
          following={following}
          onChange={(branches) => change({ branches })}
        />
      </ScrollPage>
      {leaveQuestion && <OverLimitDialog {...leaveQuestion} />}
    </ScreenFrame>
  );
}
