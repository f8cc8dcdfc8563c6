import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Dialog, Portal } from 'react-native-paper';

import type { Question } from '@/atoms/overlays';
import TextButton from '@/components/buttons/TextButton';
import AppText from '@/components/text/AppText';

type QuestionDialogProps = { question: Question; onAnswer: (value?: unknown) => void };

export default function QuestionDialog({ question, onAnswer }: QuestionDialogProps): ReactNode {
  return (
    <Portal>
      <Dialog visible onDismiss={() => onAnswer()} style={{ maxHeight: '90%' }}>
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
                  onPress={() => onAnswer(value)}
                />
              ))}
              <TextButton
                label={question.cancelLabel ?? 'Cancel'}
                tone="quiet"
                onPress={() => onAnswer()}
              />
            </View>
          </View>
        </ScrollView>
      </Dialog>
    </Portal>
  );
}
