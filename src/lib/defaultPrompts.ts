import type { Prompt, Session } from './records/journal';

const texts: Record<Session, string[]> = {
  morning: [
    'How are you arriving this morning?',
    'What are you glad of, however small?',
    'What one thing would make today feel well spent?'
  ],
  evening: [
    'What went well today?',
    'What would you do differently?',
    'What can wait until tomorrow?'
  ]
};

export function getDefaultPrompts(session: Session): Prompt[] {
  return texts[session].map((text, order) => ({
    id: `${session}-${order + 1}`,
    session,
    text,
    order,
    active: true,
    used: false
  }));
}
