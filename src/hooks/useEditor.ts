import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { type DefaultValues, type FieldValues, useForm, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';

import { getSaveMessage } from '@/lib/errors';
import { isSecondTap } from '@/rules/secondTap';

import { useAsk } from './useAsk';

/** Answer false to stay in the editor, as when the user backs out of a question. */
type Outcome = Promise<unknown>;

export type Editor<Values extends FieldValues> = {
  form: UseFormReturn<Values>;
  failure: string | null;
  /** For a cause that goes away while the values stay the same. */
  clearFailure: () => void;
  onSave: () => void;
  /** Runs another way of finishing, such as deleting, and closes when it succeeds. */
  finishWith: (work: () => Outcome) => Promise<void>;
};

/** What every editor shares: validation, one save at a time, and a question before losing edits. */
export function useEditor<Values extends FieldValues>(
  schema: z.ZodType<Values, Values>,
  initial: Values,
  save: (values: Values) => Outcome
): Editor<Values> {
  const screen = useNavigation();
  const ask = useAsk();
  const form = useForm<Values>({
    resolver: zodResolver(schema),
    defaultValues: initial as DefaultValues<Values>
  });
  const phase = useRef<'editing' | 'working' | 'finished'>('editing');
  const [failure, setFailure] = useState<string | null>(null);

  // A refusal goes with the values that caused it.
  useEffect(
    () => form.subscribe({ formState: { values: true }, callback: () => setFailure(null) }),
    [form]
  );

  usePreventRemove(form.formState.isDirty, async ({ data }) => {
    const mayLeave =
      phase.current === 'finished' ||
      (await ask({
        title: 'Discard your changes?',
        options: [{ label: 'Discard', value: true, isDestructive: true }],
        cancelLabel: 'Keep editing'
      }));
    if (mayLeave) screen.dispatch(data.action);
  });

  async function finishWith(work: () => Outcome): Promise<void> {
    if (phase.current !== 'editing' || isSecondTap()) return;
    phase.current = 'working';
    setFailure(null);
    const outcome = await work().catch((error: unknown) => {
      setFailure(getSaveMessage(error));
      return false;
    });
    phase.current = outcome === false ? 'editing' : 'finished';
    if (outcome !== false && screen.isFocused()) screen.goBack();
  }

  function onSave(): void {
    if (!isSecondTap()) void form.handleSubmit((values) => finishWith(() => save(values)))();
  }

  return { form, failure, clearFailure: () => setFailure(null), onSave, finishWith };
}
