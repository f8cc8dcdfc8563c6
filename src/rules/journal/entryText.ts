import type { Answer, EntryText, Prompt } from '@/lib/records/journal';

export function isBlank(text: string | null): boolean {
  return !text?.trim();
}

export function getWrittenTexts({ answers, notes }: EntryText): string[] {
  return [...answers.map(({ answer }) => answer), notes ?? ''].filter((text) => !isBlank(text));
}

/** Written answers keep their wording and order; prompts that the entry lacks follow, unanswered. */
export function generateAnswerFields(saved: Answer[], prompts: Prompt[]): Answer[] {
  const unanswered = new Map(
    prompts.map(({ id, text }) => [id, { promptId: id, promptText: text, answer: '' }])
  );
  const kept = saved.flatMap((field) => {
    const current = unanswered.get(field.promptId);
    unanswered.delete(field.promptId);
    return isBlank(field.answer) ? (current ?? []) : field;
  });
  return [...kept, ...unanswered.values()];
}
