import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { useController, useForm, type Control } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { z } from 'zod';
import { useStores } from '@/context/AppContext';
import { requiredText, TEXT_LIMITS } from '@/domain/text';
import { useAppNavigation } from '@/hooks/common/useAppNavigation';
import { useAttempt } from '@/hooks/common/useAttempt';
import { useIsOnline } from '@/hooks/common/useIsOnline';
import { ROOM_CODE_LENGTH, tidyRoomCode } from '@/protocol/roomCode';

const OFFLINE = 'You are offline. A room needs a connection.';

const formSchema = z
  .object({
    way: z.enum(['join', 'host']),
    nickname: requiredText(TEXT_LIMITS.nickname, 'Type a nickname, so that the others know you.'),
    code: z.string(),
    scriptId: z.string(),
  })
  .refine(({ way, code }) => way === 'host' || tidyRoomCode(code).length === ROOM_CODE_LENGTH, {
    path: ['code'],
    error: `A room code has ${ROOM_CODE_LENGTH} letters and numbers.`,
  })
  .refine(({ way, scriptId }) => way === 'join' || scriptId !== '', {
    path: ['scriptId'],
    error: 'Choose a script.',
  });

type EntryForm = z.infer<typeof formSchema>;

interface RoomEntry {
  control: Control<EntryForm>;
  way: EntryForm['way'];
  scriptId: string;
  isBusy: boolean;
  failure: string | null;
  chooseWay: (way: EntryForm['way']) => void;
  chooseScript: (scriptId: string) => void;
  enter: () => void;
}

export function useRoomEntry(): RoomEntry {
  const navigation = useAppNavigation();
  const { room, scripts, settings } = useStores();
  const isOnline = useIsOnline();
  const attempt = useAttempt();
  const { control, handleSubmit } = useForm<EntryForm>({
    defaultValues: {
      way: 'join',
      nickname: settings.getState().settings.nickname,
      code: '',
      scriptId: '',
    },
    resolver: zodResolver(formSchema),
  });
  const way = useController({ control, name: 'way' }).field;
  const chosenScript = useController({ control, name: 'scriptId' });

  // Going back while the server is still answering must not leave a seat taken.
  useEffect(
    () =>
      navigation.addListener(
        'beforeRemove',
        () => room.getState().visit ?? room.getState().leave(),
      ),
    [navigation, room],
  );

  async function enter({ nickname, code, scriptId }: EntryForm): Promise<void> {
    Keyboard.dismiss();
    settings.getState().change({ nickname });
    if (!isOnline) throw new Error(OFFLINE);
    const script = way.value === 'host' && scripts.getState().find(scriptId);
    await (script ? room.getState().host(script, nickname) : room.getState().join(code, nickname));
    if (room.getState().visit) navigation.replace('RoomLobby');
  }

  return {
    control,
    way: way.value,
    scriptId: chosenScript.field.value,
    isBusy: attempt.isBusy,
    failure: (way.value === 'host' && chosenScript.fieldState.error?.message) || attempt.failure,
    chooseWay(chosen) {
      way.onChange(chosen);
      attempt.forget();
    },
    chooseScript: chosenScript.field.onChange,
    enter: () => attempt.isBusy || handleSubmit((values) => attempt.run(() => enter(values)))(),
  };
}
