import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { calendarAccessAtom } from '@/atoms/calendar';
import TextButton from '@/components/buttons/TextButton';
import Banner from '@/components/feedback/Banner';
import Icon from '@/components/Icon';
import AppText from '@/components/text/AppText';
import { useRead } from '@/hooks/useRead';
import { useToday } from '@/hooks/useToday';
import type { EventContent, EventRow } from '@/lib/records/calendar';
import { getEventStatus } from '@/rules/calendar/status';
import { getContent } from '@/rules/calendar/when';
import { getCalendars } from '@/storage/calendar/calendars';
import type { Resolution } from '@/storage/calendar/eventEdits';
import { getEventRow } from '@/storage/calendar/events';
import type { Db } from '@/storage/schema';

import { describeWhen } from './eventWords';

type EventStatusLineProps = { id: string; onResolve?: (resolution: Resolution) => void };

const ICONS = {
  local: 'cellphone',
  waiting: 'clock-outline',
  saved: 'check',
  stale: 'sync-alert'
} as const;

const RESOLUTION_LABELS: Record<Resolution, string> = {
  mine: 'Keep mine',
  theirs: 'Use theirs',
  addAgain: 'Add again',
  keepLocal: 'Keep on this phone',
  discard: 'Undo my change'
};

function getResolutions({ problem, linked }: EventRow): Resolution[] {
  if (problem === 'conflict') return ['mine', 'theirs'];
  if (problem === 'deleted') return ['addAgain', 'keepLocal'];
  if (!linked) return ['keepLocal'];
  return problem === 'noCalendar' ? ['discard', 'keepLocal'] : ['discard'];
}

async function findRow(db: Db, id: string): Promise<EventRow | null> {
  return (await getEventRow(db, id)) ?? null;
}

export default function EventStatusLine({ id, onResolve }: EventStatusLineProps): ReactNode {
  const today = useToday();
  const access = useAtomValue(calendarAccessAtom);
  const row = useRead(findRow, id);
  const calendars = useRead(getCalendars);
  if (!row || !calendars) return null;

  const { kind, text } = getEventStatus(row, calendars, access);
  if (kind !== 'attention') {
    return (
      <View className="flex-row items-center gap-1.5 px-1">
        <Icon name={ICONS[kind]} size={16} tone="quiet" />
        <AppText variant="caption" tone="quiet" className="flex-1">
          {text}
        </AppText>
      </View>
    );
  }
  const describe = ({ title, when }: EventContent): string =>
    `“${title}”, ${describeWhen(when, today)}`;
  const versions = row.theirs
    ? `\nYours: ${describe(getContent(row))}\nTheirs: ${describe(row.theirs)}`
    : '';
  return (
    <Banner icon="alert-outline" tone="warning" message={`Needs attention. ${text}${versions}`}>
      {getResolutions(row).map((resolution) => (
        <TextButton
          key={resolution}
          label={RESOLUTION_LABELS[resolution]}
          onPress={() => onResolve?.(resolution)}
        />
      ))}
    </Banner>
  );
}
