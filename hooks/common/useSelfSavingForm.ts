import { zodResolver } from '@hookform/resolvers/zod';
import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useForm, type Control } from 'react-hook-form';
import { z } from 'zod';
import { clipText, limitedText } from '@/domain/text';
import { useAppNavigation } from './useAppNavigation';

export type Texts = Record<string, string>;

/** Asked when the user goes back while a field holds more than is saved. */
export interface LeaveQuestion {
  onConfirm: () => void;
  onCancel: () => void;
}

export interface SelfSavingForm {
  control: Control<Texts>;
  leaveQuestion: LeaveQuestion | null;
}

/** Saves each keystroke. Text past a field's limit stays on screen, and as much as fits is saved. */
export function useSelfSavingForm<Name extends string>(
  limits: Record<Name, number>,
  saved: Record<NoInfer<Name>, string>,
  onSave: (changes: Texts) => void,
): SelfSavingForm {
  const navigation = useAppNavigation();
  const [heldAction, setHeldAction] = useState<NavigationAction | null>(null);
  const names = Object.keys(limits) as Name[];
  const { control, subscribe, formState } = useForm<Texts>({
    mode: 'onChange',
    defaultValues: Object.fromEntries(names.map((name) => [name, saved[name]])),
    resolver: zodResolver(
      z.object(Object.fromEntries(names.map((name) => [name, limitedText(limits[name])]))),
    ),
  });

  const save = useEffectEvent((values: Texts) => {
    const fitting = names.map((name) => [name, clipText(values[name], limits[name])] as const);
    // Typing into the middle of a full field must not push its saved ending out.
    const changes = fitting.filter(
      ([name, text]) =>
        text !== saved[name] && (text === values[name] || text.startsWith(saved[name])),
    );
    if (changes.length > 0) onSave(Object.fromEntries(changes));
  });
  useEffect(
    () => subscribe({ formState: { values: true }, callback: ({ values }) => save(values) }),
    [subscribe],
  );

  const isOverLimit = Object.keys(formState.errors).length > 0;
  usePreventRemove(isOverLimit, ({ data }) => setHeldAction(data.action));

  return {
    control,
    leaveQuestion: heldAction && {
      onCancel: () => setHeldAction(null),
      onConfirm() {
        setHeldAction(null);
        navigation.dispatch(heldAction);
      },
    },
  };
}
