import { useAtom } from 'jotai';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Dialog, Portal, Snackbar } from 'react-native-paper';

import { noticeAtom, questionAtom } from '@/atoms/overlays';
import TextButton from '@/components/buttons/TextButton';
import AppText from '@/components/text/AppText';

const NOTICE_MS = 8000;
const ABOVE_TAB_BAR = 72;

/** Draws the app's one question and one notice over its children. */
export default function Overlays({ children }: { children: ReactNode }): ReactNode {
  const [notice, setNotice] = useAtom(noticeAtom);
  const [question, setQuestion] = useAtom(questionAtom);

  function handleAnswer(value?: unknown): void {
    setQuestion(null);
    question?.onAnswer(value);
  }

  return (
    <>
      <View className="flex-1" aria-hidden={!!question}>
        {children}
      </View>
      {notice && (
        <Snackbar
          key={notice.id}
          visible
          duration={NOTICE_MS}
          action={notice.action && { ...notice.action, contentStyle: { minHeight: 44 } }}
          wrapperStyle={{ bottom: ABOVE_TAB_BAR }}
          style={{ borderRadius: 16 }}
          onDismiss={() => setNotice((latest) => (latest === notice ? null : latest))}
        >
          {notice.message}
        </Snackbar>
      )}
      {question && (
        <Portal>
          <Dialog visible onDismiss={() => handleAnswer()} style={{ maxHeight: '90%' }}>
            <ScrollView role="alertdialog" aria-modal aria-label={question.title}>
              <View className="gap-2 px-5 pb-4">
                <AppText variant="heading" role="heading" className="px-1">
                  {question.title}
                </AppText>
                {!!question.message && (
                  <AppText variant="control" tone="quiet" className="px-1">
                    {question.message}
                  </AppText>
                )}
                <View>
                  {question.options.map(({ label, value, isDestructive }) => (
                    <TextButton
                      key={label}
                      label={label}
                      tone={isDestructive ? 'danger' : 'accent'}
                      onPress={() => handleAnswer(value)}
                    />
                  ))}
                  <TextButton
                    label={question.cancelLabel ?? 'Cancel'}
                    tone="quiet"
                    onPress={() => handleAnswer()}
                  />
                </View>
              </View>
            </ScrollView>
          </Dialog>
        </Portal>
      )}
    </>
  );
}
