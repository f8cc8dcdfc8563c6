import type { Answer, EntryText, Prompt } from '@/lib/records/journal';

import { getExcess } from './longText';

export function isBlank(text: string | null): boolean {
  return !text?.trim();
}

export function getWrittenTexts({ answers, notes }: EntryText): string[] {
  return [...answers.map(({ answer }) => answer), notes ?? ''].filter((text) => !isBlank(text));
}

export function getWrittenAnswers({ answers }: EntryText): Answer[] {
  return answers.filter(({ answer }) => !isBlank(answer));
}

export function isSameWording(a: string, b: string): boolean {
  return a.trim().toLowerCase() === b.trim().toLowerCase();
}

/**
 * Written answers keep their wording and order. A prompt that was skipped on the way to one keeps
 * its place, and the others follow in today's order. No wording is offered twice.
 */
export function generateAnswerFields(saved: Answer[], prompts: Prompt[]): Answer[] {
  const written = getWrittenAnswers({ answers: saved, notes: null });
  const offered: Answer[] = [];
  for (const { id, text } of prompts) {
    const isShown = [...written, ...offered].some(
      ({ promptId, promptText }) => promptId === id || isSameWording(promptText, text)
    );
    if (!isShown) offered.push({ promptId: id, promptText: text, answer: '' });
  }
  const lastWritten = saved.map(({ answer }) => isBlank(answer)).lastIndexOf(false);
  const placed = saved
    .slice(0, lastWritten + 1)
    .flatMap((field) =>
      isBlank(field.answer) ? offered.filter(({ promptId }) => promptId === field.promptId) : field
    );
  return [...new Set([...placed, ...offered])];
}

export function hasTooLongText(text: EntryText): boolean {
  return text.answers.some(({ answer }) => getExcess(answer)) || getExcess(text.notes) > 0;
}

/** Each text that is over the limit falls back to what is stored, so that the others can be saved. */
export function keepWhatFits({ answers, notes }: EntryText, stored: EntryText | null): EntryText {
  return {
    answers: answers.map((field) => {
      if (!getExcess(field.answer)) return field;
      const earlier = stored?.answers.find(({ promptId }) => promptId === field.promptId);
      return { ...field, answer: earlier?.answer ?? '' };
    }),
    notes: getExcess(notes) ? (stored?.notes ?? null) : notes
  };
}
