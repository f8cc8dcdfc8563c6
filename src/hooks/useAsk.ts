import { useSetAtom } from 'jotai';
import { useCallback } from 'react';
import { Keyboard } from 'react-native';

import { type Question, questionAtom } from '@/atoms/overlays';

type Ask = <const Value>(question: Question<Value>) => Promise<Value | undefined>;
type Confirm = (title: string, message: string, action: string) => Promise<boolean>;

/** Answers with the chosen option's value, or undefined when the user backs out. */
export function useAsk(): Ask {
  const setQuestion = useSetAtom(questionAtom);
  return useCallback<Ask>(
    (question) =>
      new Promise((resolve) => {
        Keyboard.dismiss();
        setQuestion({ ...question, onAnswer: resolve as (value: unknown) => void });
      }),
    [setQuestion]
  );
}

export function useConfirm(): Confirm {
  const ask = useAsk();
  return async (title, message, label) =>
    !!(await ask({ title, message, options: [{ label, value: true, isDestructive: true }] }));
}
