import type { ReactElement } from 'react';
import { Notice } from '@/components/common/Notice';
import { PillButton } from '@/components/common/PillButton';
import { RowCard } from '@/components/common/RowCard';
import { ScreenFrame } from '@/components/common/ScreenFrame';
import { ScrollPage } from '@/components/common/ScrollPage';
import { Section } from '@/components/common/Section';
import { StoredPicture } from '@/components/common/StoredPicture';
import { ScriptPicker } from '@/components/stage/ScriptPicker';
import { CASTING_PROBLEMS, castingOf } from '@/domain/script/casting';
import { titleOf } from '@/domain/script/display';
import { useSoloSetup } from '@/hooks/stage/useSoloSetup';
import type { ScreenProps } from '@/types/navigation';

export function SoloSetupScreen({ route }: ScreenProps<'SoloSetup'>): ReactElement {
  const { script, ...setup } = useSoloSetup(route.params?.scriptId);

  if (!script) {
    return (
      <ScreenFrame title="Solo show">
        <ScrollPage>
          <Section title="Choose a script">
            <ScriptPicker onPick={setup.pickScript} />
          </Section>
        </ScrollPage>
      </ScreenFrame>
    );
  }

  return (
    <ScreenFrame
      title={titleOf(script)}
      footer={<PillButton isLarge icon="play" label="Start the show" onPress={setup.start} />}
    >
      <ScrollPage>
        <Section title="Choose your role" hint="The other puppets stand on the stage with you.">
          {script.roles.map((role) => {
            const { status, puppet } = castingOf(role, setup.puppets);
            const isReady = status === 'ready';
            return (
              <RowCard
                key={role.id}
                name={role.name}
                detail={isReady ? puppet.name : CASTING_PROBLEMS[status]}
                detailTone={isReady ? 'quiet' : 'accentInk'}
                leading={
                  <StoredPicture
                    isTile
                    path={puppet?.thumbnailPath ?? null}
                    icon="account-question-outline"
                  />
                }
                isSelected={role.id === setup.roleId}
                onPress={isReady ? () => setup.pickRole(role.id) : undefined}
              />
            );
          })}
        </Section>
        <Notice
          icon="phone-rotate-landscape"
          message="Prop your phone up on its side, about an arm’s length away. The camera follows your hand, and its picture is never shown, saved or sent."
        />
      </ScrollPage>
    </ScreenFrame>
  );
}
