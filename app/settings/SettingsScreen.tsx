import type { ReactElement } from 'react';
import { ChoiceRow } from '@/components/common/ChoiceRow';
import { FormField } from '@/components/common/FormField';
import { Icon } from '@/components/common/Icon';
import { Notice } from '@/components/common/Notice';
import { OverLimitDialog } from '@/components/common/OverLimitDialog';
import { PillButton } from '@/components/common/PillButton';
import { RowCard } from '@/components/common/RowCard';
import { ScreenFrame } from '@/components/common/ScreenFrame';
import { ScrollPage } from '@/components/common/ScrollPage';
import { Section } from '@/components/common/Section';
import { DeleteAllData } from '@/components/settings/DeleteAllData';
import { SmoothingSlider } from '@/components/settings/SmoothingSlider';
import { TEXT_LIMITS } from '@/domain/text';
import { useSettingsForm } from '@/hooks/settings/useSettingsForm';
import type { ScreenProps } from '@/types/navigation';

const HANDS = [
  { value: 'left', label: 'Left hand' },
  { value: 'right', label: 'Right hand' },
] as const;

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  const { settings, fault, control, leaveQuestion, change, replaceUnreadable } = useSettingsForm();

  return (
    <ScreenFrame title="Settings">
      <ScrollPage>
        {fault && (
          <Notice
            isError
            message="Your saved settings could not be read, so changes here last only until Lamphide closes."
          >
            <PillButton label="Save these instead" onPress={replaceUnreadable} />
          </Notice>
        )}
        <RowCard
          name="Camera test"
          detail="See how Lamphide reads your hand."
          leading={<Icon name="hand-back-right-outline" tone="accentInk" />}
          onPress={() => navigation.navigate('CameraTest')}
        />
        <Section title="Handedness" hint="The hand that the puppet follows when both are raised.">
          <ChoiceRow
            label="Handedness"
            options={HANDS}
            chosen={settings.handedness}
            onChoose={(handedness) => change({ handedness })}
          />
        </Section>
        <Section
          title="Motion smoothing"
          hint="More calms a shaky hand, but the puppet answers later."
        >
          <SmoothingSlider
            value={settings.smoothing}
            onChange={(smoothing) => change({ smoothing })}
          />
        </Section>
        <Section title="Rooms">
          <FormField
            control={control}
            name="nickname"
            label="Nickname"
            placeholder="What others in a room see"
            limit={TEXT_LIMITS.nickname}
            autoCorrect={false}
            returnKeyType="done"
          />
        </Section>
        <Section title="Your data">
          <RowCard
            name="Privacy and licences"
            detail="Lamphide collects nothing about you."
            leading={<Icon name="shield-check-outline" tone="accentInk" />}
            onPress={() => navigation.navigate('Privacy')}
          />
          <DeleteAllData />
        </Section>
      </ScrollPage>
      {leaveQuestion && <OverLimitDialog {...leaveQuestion} />}
    </ScreenFrame>
  );
}
