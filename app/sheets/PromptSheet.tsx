import type { ReactNode } from 'react';

import TextField from '@/components/form/TextField';
import Sheet from '@/components/layout/Sheet';
import { useEditor } from '@/hooks/useEditor';
import { useSnapshot } from '@/hooks/useRead';
import { useWrite } from '@/hooks/useWrite';
import { type Prompt, promptSchema, type Session } from '@/lib/records/journal';
import type { ScreenProps } from '@/lib/routes';
import { createPrompt, deletePrompt, getPrompts, rewordPrompt } from '@/storage/journal/prompts';

type PromptEditorProps = { session: Session; prompt?: Prompt };

const FORM = promptSchema.pick({ text: true });

function PromptEditor({ session, prompt }: PromptEditorProps): ReactNode {
  const write = useWrite();
  const { form, failure, onSave, finishWith } = useEditor(
    FORM,
    { text: prompt?.text ?? '' },
    ({ text }) =>
      write((db) => (prompt ? rewordPrompt(db, prompt.id, text) : createPrompt(db, session, text)))
  );
  return (
    <Sheet
      title={prompt ? 'Edit prompt' : `New ${session} prompt`}
      failure={failure}
      onSave={onSave}
      onDelete={prompt && (() => finishWith(() => write((db) => deletePrompt(db, prompt))))}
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
  const prompts = useSnapshot(getPrompts, params.session);
  return (
    prompts && (
      <PromptEditor session={params.session} prompt={prompts.find(({ id }) => id === params.id)} />
    )
  );
}
