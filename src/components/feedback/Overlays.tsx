import { useAtom } from 'jotai';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { questionAtom } from '@/atoms/overlays';
import { isSecondTap } from '@/rules/secondTap';

import FloatingNotice from './FloatingNotice';
import QuestionDialog from './QuestionDialog';

/** Draws the app's one question and one notice over its children. */
export default function Overlays({ children }: { children: ReactNode }): ReactNode {
  const [question, setQuestion] = useAtom(questionAtom);

  function handleAnswer(value?: unknown): void {
    if (isSecondTap()) return;
    setQuestion(null);
    question?.onAnswer(value);
  }

  return (
    <>
      {/* Hiding a view that can be collapsed would move every screen to another native parent. */}
      <View className="flex-1" collapsable={false} aria-hidden={!!question}>
        {children}
        <FloatingNotice />
      </View>
      {question && <QuestionDialog question={question} onAnswer={handleAnswer} />}
    </>
  );
}
