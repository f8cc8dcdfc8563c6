import { dequal } from 'dequal';
import { useEffect, useEffectEvent } from 'react';
import { useFormState } from 'react-hook-form';

import { formatDate } from '@/device/formats';
import { useConfirm } from '@/hooks/useAsk';
import { useToday } from '@/hooks/useToday';
import { useNotices } from '@/hooks/useWrite';
import type { OpenedEvent } from '@/rules/calendar/openedEvent';
import type { WayOut } from '@/rules/calendar/resolutions';
import { deleteEvent } from '@/storage/calendar/eventEdits';
import { getOpenedEvent } from '@/storage/calendar/visibleEvents';
import { resolveProblem } from '@/storage/calendar/waitingChanges';

import { useCalendarWrite } from './useCalendarWrite';
import type { EventEditorState } from './useEventEditor';
import { useEventQuestions } from './useEventQuestions';
import { toCopyStart, toEditStart } from './useEventSubject';
import { useHandOver } from './useOpenedEvent';

type EventActions = {
  onDelete: () => void;
  onDuplicate: () => void;
  onResolve: (way: WayOut) => void;
};

/** What can be done to an event that exists, besides saving it. A new one has no actions. */
export function useEventActions(
  editor: EventEditorState,
  live: OpenedEvent | null
): EventActions | null {
  const today = useToday();
  const write = useCalendarWrite();
  const confirm = useConfirm();
  const notices = useNotices();
  const handOver = useHandOver();
  const { askDeletion } = useEventQuestions();
  const { isDirty } = useFormState({ control: editor.form.control });

  const { opened, may } = editor.subject;

  // An edited form stays on the version that it began with, so that a clash with family is noticed.
  const follow = useEffectEvent(() => {
    if (opened && live && !isDirty && !dequal(live, opened)) editor.startFrom(toEditStart(live));
  });
  useEffect(() => follow(), [live]);

  if (!opened) return null;

  async function remove(target: OpenedEvent): Promise<boolean> {
    const scope = await askDeletion(live ?? target, may.skipOrEnd);
    if (scope === 'handOver') handOver(target.event);
    if (!scope || scope === 'handOver') return false;
    await write((db) => deleteEvent(db, target, scope));
    const { title, from } = target.event;
    const day = formatDate(from, 'dayMonth', today);
    notices.show(
      `Deleted “${title}”${{ date: ` on ${day}`, onward: ` from ${day} on`, series: '' }[scope]}.`
    );
    return true;
  }

  /** The sheet stays open on the outcome, unless the event has gone. */
  async function resolve(
    { event }: OpenedEvent,
    { resolution, label, warning }: WayOut
  ): Promise<boolean> {
    if (warning && !(await confirm(`${label}?`, warning, label))) return false;
    const outcome = await write(async (db) => {
      await resolveProblem(db, event.id, resolution);
      return getOpenedEvent(db, event.id);
    });
    if (outcome) editor.startFrom(toEditStart(outcome));
    else notices.show(`Deleted “${event.title}”.`);
    return !outcome;
  }

  return {
    onDelete: () => void editor.finishWith(() => remove(opened)),
    onDuplicate: () => editor.startFrom(toCopyStart(opened)),
    onResolve: (way) => void editor.finishWith(() => resolve(opened, way))
  };
}
