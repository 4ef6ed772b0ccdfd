import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { FailureBanner } from '@/components/common/FailureBanner';
import { Measured } from '@/components/common/Measured';
import { MenuSheet } from '@/components/common/MenuSheet';
import { PillButton } from '@/components/common/PillButton';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { MAKING_STEPS, STAGE_NAMES } from '@/domain/puppet/stages';
import { useAppNavigation } from '@/hooks/common/useAppNavigation';
import { usePuppetSharing } from '@/hooks/workshop/usePuppetSharing';
import { space } from '@/styles/theme';
import type { MakingStep, Puppet } from '@/types/puppet';
import { LitFigure } from './LitFigure';
import { RenameDialog } from './RenameDialog';
import { Workroom } from './Workroom';

const STEP_ICONS = { pattern: 'draw', carving: 'box-cutter', colouring: 'brush' } as const;

interface FinishedPuppetProps {
  puppet: Puppet;
  onStepBack: (step: MakingStep) => void;
}

export function FinishedPuppet({ puppet, onStepBack }: FinishedPuppetProps): ReactElement {
  const navigation = useAppNavigation();
  const sharing = usePuppetSharing(puppet);
  const [question, ask] = useState<'name' | 'share' | 'rework' | null>(null);
  const close = (): void => ask(null);

  return (
    <Workroom isDimmed>
      <ScreenHeader
        isOnNight
        title={puppet.name}
        actions={
          <PillButton
            label="Name it"
            icon="pencil-outline"
            kind="night"
            onPress={() => ask('name')}
          />
        }
      />
      <Measured style={styles.lamplight}>
        {(size) => <LitFigure parts={puppet.parts} size={size} />}
      </Measured>
      <SafeAreaView edges={['bottom']} style={styles.actions}>
        <PillButton label="Edit" kind="night" onPress={() => ask('rework')} style={styles.action} />
        <PillButton
          label="Share"
          kind="night"
          isBusy={sharing.isBusy}
          onPress={() => ask('share')}
          style={styles.action}
        />
        <PillButton label="Done" onPress={navigation.goBack} style={styles.action} />
      </SafeAreaView>

      <FailureBanner failure={sharing.failure} onClose={sharing.forget} />
      {question === 'name' && <RenameDialog puppet={puppet} onClose={close} />}
      {question === 'share' && (
        <MenuSheet
          title="Share"
          onClose={close}
          items={[
            { label: 'As a picture', icon: 'image-outline', onChoose: sharing.sharePicture },
            { label: 'As seven parts', icon: 'puzzle-outline', onChoose: sharing.shareParts },
          ]}
        />
      )}
      {question === 'rework' && (
        <MenuSheet
          title="Go back to"
          onClose={close}
          items={MAKING_STEPS.map((step) => ({
            label: STAGE_NAMES[step],
            icon: STEP_ICONS[step],
            onChoose: () => onStepBack(step),
          }))}
        />
      )}
    </Workroom>
  );
}

const styles = StyleSheet.create({
  lamplight: { marginHorizontal: space.sm },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm, padding: space.lg },
  action: { flexGrow: 1 },
});
