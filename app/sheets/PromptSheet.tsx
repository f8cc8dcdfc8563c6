import type { ReactNode } from 'react';

import TextField from '@/components/form/TextField';
import Sheet from '@/components/layout/Sheet';
import { useOpeningPrompt, usePromptEditor } from '@/hooks/journal/usePrompts';
import type { Prompt, Session } from '@/lib/records/journal';
import type { ScreenProps } from '@/lib/routes';

type PromptEditorProps = { session: Session; prompt: Prompt | null };

function PromptEditor({ session, prompt }: PromptEditorProps): ReactNode {
  const { form, failure, onSave, onDelete } = usePromptEditor(session, prompt);
  return (
    <Sheet
      title={prompt ? 'Edit prompt' : `New ${session} prompt`}
      failure={failure}
      onSave={onSave}
      onDelete={onDelete}
    >
      <TextField
        control={form.control}
        name="text"
        label="Prompt"
        placeholder="A question to ask yourself"
        multiline
        autoFocus={!prompt}
      />
    </Sheet>
  );
}

export default function PromptSheet({ route: { params } }: ScreenProps<'Prompt'>): ReactNode {
  const prompt = useOpeningPrompt(params.session, params.id);
  return prompt !== undefined && <PromptEditor session={params.session} prompt={prompt} />;
}
