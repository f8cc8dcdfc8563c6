import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import TextButton from '@/components/buttons/TextButton';
import Choices from '@/components/form/Choices';
import OrderedPage from '@/components/layout/OrderedPage';
import Hint from '@/components/text/Hint';
import { usePromptList } from '@/hooks/journal/usePrompts';
import { promptLimitMessage, sessionLabels } from '@/lib/labels/journal';
import { MAX_PROMPTS } from '@/lib/limits';
import { type Session, sessionSchema } from '@/lib/records/journal';
import { navigation } from '@/lib/routes';

const SESSIONS = sessionSchema.options.map((value) => ({
  value,
  label: sessionLabels[value].name
}));

export default function PromptsPage(): ReactNode {
  const [session, setSession] = useState<Session>('morning');
  const { prompts, onReorder, onRestore } = usePromptList(session);
  if (!prompts) return null;

  const isFull = prompts.length >= MAX_PROMPTS;
  const actions = (
    <View className="-mt-2">
      <View className="flex-row flex-wrap justify-between">
        <TextButton
          icon="plus"
          label="Add prompt"
          name={`Add prompt: ${session}`}
          disabled={isFull}
          onPress={() => navigation.navigate('Prompt', { session })}
        />
        <TextButton
          label="Restore defaults"
          name={`Restore defaults: ${session}`}
          tone="quiet"
          onPress={onRestore}
        />
      </View>
      <Hint>
        {isFull
          ? promptLimitMessage
          : `${prompts.length} of ${MAX_PROMPTS}. Tap a prompt to change it, or hold it to drag.`}
      </Hint>
    </View>
  );

  return (
    <OrderedPage
      title="Prompts"
      subtitle="What you have written keeps the wording it had."
      rows={prompts.map(({ id, text }) => ({ id, title: text }))}
      above={<Choices label="Entry" choices={SESSIONS} value={session} onChange={setSession} />}
      below={actions}
      onOpen={(id) => navigation.navigate('Prompt', { session, id })}
      onReorder={onReorder}
    />
  );
}
