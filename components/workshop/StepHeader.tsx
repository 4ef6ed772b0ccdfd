import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, type Tone } from '@/components/common/AppText';
import { PillButton } from '@/components/common/PillButton';
import { Tappable } from '@/components/common/Tappable';
import { WayBack } from '@/components/common/WayBack';
import { comesBefore, MAKING_STEPS, STAGE_NAMES } from '@/domain/puppet/stages';
import { useHasSettled } from '@/hooks/common/useHasSettled';
import { colors, radii, space } from '@/styles/theme';
import type { MakingStep } from '@/types/puppet';

// Three names and two buttons share the width, so the names grow less than other text does.
const MAX_NAME_SCALE = 1.2;

interface Light {
  current: Tone;
  other: Tone;
  barToCome: string;
}

const DAY: Light = { current: 'ink', other: 'quiet', barToCome: colors.paper };
const NIGHT: Light = { current: 'onNight', other: 'onNightQuiet', barToCome: colors.nightRaised };

interface StepHeaderProps {
  step: MakingStep;
  /** Called with the earlier step that was tapped. */
  onStepBack?: (step: MakingStep) => void;
  /** In colouring, this is Finish. */
  onNext: () => void;
  isNextDisabled?: boolean;
  isOnNight?: boolean;
}

export function StepHeader({
  step,
  onStepBack,
  onNext,
  isNextDisabled,
  isOnNight,
}: StepHeaderProps): ReactElement {
  const hasSettled = useHasSettled(step);
  const light = isOnNight ? NIGHT : DAY;

  function renderStep(shown: MakingStep, index: number): ReactElement {
    const name = STAGE_NAMES[shown];
    const isCurrent = shown === step;
    const mark = (
      <>
        <View
          style={[styles.bar, comesBefore(step, shown) && { backgroundColor: light.barToCome }]}
        />
        <AppText
          variant="caption"
          tone={isCurrent ? light.current : light.other}
          isCentred
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={MAX_NAME_SCALE}
          style={isCurrent && styles.currentName}
        >
          {name}
        </AppText>
      </>
    );

    return comesBefore(shown, step) ? (
      <Tappable
        key={shown}
        label={`Step back to ${name}`}
        onPress={() => onStepBack?.(shown)}
        style={styles.step}
      >
        {mark}
      </Tappable>
    ) : (
      <View
        key={shown}
        accessible
        role={isCurrent ? 'heading' : undefined}
        aria-label={`${name}, step ${index + 1} of ${MAKING_STEPS.length}`}
        style={styles.step}
      >
        {mark}
      </View>
    );
  }

  return (
    <View style={styles.header}>
      <WayBack isOnNight={isOnNight} />
      <View style={styles.steps}>{MAKING_STEPS.map(renderStep)}</View>
      <PillButton
        label={step === 'colouring' ? 'Finish' : 'Next'}
        onPress={onNext}
        isDisabled={isNextDisabled || !hasSettled}
        style={styles.next}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  steps: { flex: 1, flexDirection: 'row', gap: space.xs },
  step: { flexGrow: 1, flexShrink: 1, justifyContent: 'center', gap: space.xs },
  bar: { height: space.xs, borderRadius: radii.round, backgroundColor: colors.accent },
  currentName: { fontWeight: '700' },
  next: { paddingHorizontal: space.lg },
});
