import type { ReactNode } from 'react';
import { View } from 'react-native';

import TextButton from '@/components/buttons/TextButton';
import Group from '@/components/layout/Group';
import OrderedRow from '@/components/layout/OrderedRow';
import Page from '@/components/layout/Page';
import Section from '@/components/layout/Section';
import { useConfirm } from '@/hooks/useAsk';
import { useRead } from '@/hooks/useRead';
import { useAction } from '@/hooks/useWrite';
import { sessionLabels } from '@/lib/labels/journal';
import { type Prompt, type Session, sessionSchema } from '@/lib/records/journal';
import { navigation } from '@/lib/routes';
import { getPrompts, restoreDefaultPrompts, shiftPrompt } from '@/storage/journal/prompts';

type SessionPromptsProps = { session: Session; prompts: Prompt[] };

function SessionPrompts({ session, prompts }: SessionPromptsProps): ReactNode {
  const act = useAction();
  const confirm = useConfirm();

  async function handleRestore(): Promise<void> {
    const message = `Your ${session} prompts will be replaced. Past entries keep theirs.`;
    if (await confirm('Restore the default prompts?', message, 'Restore')) {
      await act((db) => restoreDefaultPrompts(db, session));
    }
  }

  return (
    <Section title={sessionLabels[session].title}>
      <Group>
        {prompts.map((prompt, index) => (
          <OrderedRow
            key={prompt.id}
            title={prompt.text}
            index={index}
            count={prompts.length}
            onPress={() => navigation.navigate('Prompt', { session, id: prompt.id })}
            onShift={(by) => void act((db) => shiftPrompt(db, prompt, by))}
          />
        ))}
      </Group>
      <View className="flex-row flex-wrap justify-between">
        <TextButton
          icon="plus"
          label="Add prompt"
          name={`Add prompt: ${session}`}
          onPress={() => navigation.navigate('Prompt', { session })}
        />
        <TextButton
          label="Restore defaults"
          name={`Restore defaults: ${session}`}
          tone="quiet"
          onPress={() => void handleRestore()}
        />
      </View>
    </Section>
  );
}

export default function PromptsPage(): ReactNode {
  const morning = useRead(getPrompts, 'morning');
  const evening = useRead(getPrompts, 'evening');
  // Drawn together, so that no button moves under a finger as the lists arrive.
  const lists = morning && evening && { morning, evening };
  return (
    <Page title="Prompts" subtitle="What you have written keeps the wording it had.">
      {lists &&
        sessionSchema.options.map((session) => (
          <SessionPrompts key={session} session={session} prompts={lists[session]} />
        ))}
    </Page>
  );
}
