import { useConfirm } from '@/hooks/useAsk';
import { type Editor, useEditor } from '@/hooks/useEditor';
import { useRead, useSnapshot } from '@/hooks/useRead';
import { useReorder } from '@/hooks/useReorder';
import { useAction, useNotices, useWrite } from '@/hooks/useWrite';
import { type Prompt, promptSchema, type Session } from '@/lib/records/journal';
import {
  createPrompt,
  deletePrompt,
  getEntryPrompts,
  restoreDefaultPrompts,
  rewordPrompt
} from '@/storage/journal/prompts';
import { saveOrder } from '@/storage/ordering';

type PromptList = {
  prompts: Prompt[] | undefined;
  onReorder: (ids: string[]) => Promise<unknown>;
  onRestore: () => void;
};

type PromptEditor = Editor<{ text: string }> & { onDelete?: () => void };

const FORM = promptSchema.pick({ text: true });

export function usePromptList(session: Session): PromptList {
  const act = useAction();
  const confirm = useConfirm();
  const prompts = useRead(getEntryPrompts)?.[session];
  const onReorder = useReorder((db, ids) => saveOrder(db, 'prompts', ids));

  async function onRestore(): Promise<void> {
    const message = `Your ${session} prompts will be replaced. Past entries keep theirs.`;
    if (await confirm('Restore the default prompts?', message, 'Restore'))
      await act((db) => restoreDefaultPrompts(db, session));
  }

  return { prompts, onReorder, onRestore };
}

/** Null for a new prompt. */
export function useOpeningPrompt(session: Session, id?: string): Prompt | null | undefined {
  const prompts = useSnapshot(getEntryPrompts);
  return prompts && (prompts[session].find((prompt) => prompt.id === id) ?? null);
}

export function usePromptEditor(session: Session, prompt: Prompt | null): PromptEditor {
  const write = useWrite();
  const { offerUndo } = useNotices();
  const editor = useEditor(FORM, { text: prompt?.text ?? '' }, ({ text }) =>
    write((db) => (prompt ? rewordPrompt(db, prompt, text) : createPrompt(db, session, text)))
  );
  if (!prompt) return editor;
  return {
    ...editor,
    onDelete: () =>
      editor.finishWith(async () =>
        offerUndo('Prompt deleted', await write((db) => deletePrompt(db, prompt)))
      )
  };
}
