import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ChoiceRow } from '@/components/common/ChoiceRow';
import { FieldError } from '@/components/common/FieldError';
import { FormField } from '@/components/common/FormField';
import { PillButton } from '@/components/common/PillButton';
import { ScreenFrame } from '@/components/common/ScreenFrame';
import { ScrollPage } from '@/components/common/ScrollPage';
import { Section } from '@/components/common/Section';
import { ScriptPicker } from '@/components/stage/ScriptPicker';
import { TEXT_LIMITS } from '@/domain/text';
import { useRoomEntry } from '@/hooks/room/useRoomEntry';
import { space, typeScale } from '@/styles/theme';

const WAYS = [
  { value: 'join', label: 'Join a room' },
  { value: 'host', label: 'Host a room' },
] as const;

export function RoomEntryScreen(): ReactElement {
  const { control, way, enter, ...entry } = useRoomEntry();
  const footer = (
    <>
      <FieldError message={entry.failure ?? undefined} />
      <PillButton
        label={way === 'join' ? 'Join' : 'Open the room'}
        isLarge
        isBusy={entry.isBusy}
        onPress={enter}
      />
    </>
  );

  return (
    <ScreenFrame title="Play together" footer={footer}>
      <ScrollPage>
        <ChoiceRow label="Join or host" options={WAYS} chosen={way} onChoose={entry.chooseWay} />
        <FormField
          control={control}
          name="nickname"
          label="Nickname"
          placeholder="What the others will see"
          limit={TEXT_LIMITS.nickname}
          autoCorrect={false}
          returnKeyType="done"
        />
        {way === 'join' ? (
          <FormField
            control={control}
            name="code"
            label="Room code"
            placeholder="······"
            autoCapitalize="characters"
            autoComplete="off"
            autoCorrect={false}
            returnKeyType="go"
            onSubmitEditing={enter}
            style={styles.code}
          />
        ) : (
          <Section title="Choose a script" hint="You get a code to send to up to five others.">
            <ScriptPicker selectedId={entry.scriptId} onPick={({ id }) => entry.chooseScript(id)} />
          </Section>
        )}
      </ScrollPage>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  code: {
    fontFamily: typeScale.display.fontFamily,
    fontSize: typeScale.display.fontSize,
    letterSpacing: space.xs,
    textAlign: 'center',
  },
});
