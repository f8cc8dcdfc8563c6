import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { calendarAccessAtom } from '@/atoms/calendar';
import RoundButton from '@/components/buttons/RoundButton';
import TextButton from '@/components/buttons/TextButton';
import Icon from '@/components/Icon';
import AppText from '@/components/text/AppText';
import { useHandOver } from '@/hooks/calendar/useOpenedEvent';
import type { Permission } from '@/lib/deviceTypes';
import type { OpenedEvent } from '@/rules/calendar/openedEvent';
import { type EventStatus, getEventStatus } from '@/rules/calendar/status';

type EventFooterProps = { live: OpenedEvent | null; onDuplicate: () => void };

const ICONS = {
  local: 'cellphone',
  waiting: 'clock-outline',
  saved: 'check',
  stale: 'sync-alert',
  attention: 'alert-outline'
} as const;

const GONE: EventStatus = { kind: 'stale', text: 'Moved or deleted since you opened it' };

/** A problem is spelled out at the top of the sheet, and nothing is saved to a read-only calendar. */
function getShortStatus(
  { event, household, isReadOnly }: OpenedEvent,
  access: Permission | null
): EventStatus {
  const { kind, text } = getEventStatus(event.row, household.calendars, access);
  if (kind === 'attention') return { kind, text: 'Needs attention' };
  return { kind, text: kind === 'saved' && isReadOnly ? `In ${event.calendars[0]?.title}` : text };
}

/** Duplicate, and how the event stands with its calendar. */
export default function EventFooter({ live, onDuplicate }: EventFooterProps): ReactNode {
  const access = useAtomValue(calendarAccessAtom);
  const handOver = useHandOver();
  const { kind, text } = live ? getShortStatus(live, access) : GONE;
  return (
    <>
      <RoundButton icon="content-copy" label="Duplicate" onPress={onDuplicate} />
      <View className="flex-1 flex-row flex-wrap items-center justify-end gap-x-1">
        <AppText
          variant="caption"
          tone="quiet"
          aria-live="polite"
          maxScale={1.5}
          className="shrink text-right"
        >
          <Icon name={ICONS[kind]} size={14} tone="quiet" />
          {` ${text}`}
        </AppText>
        {live?.isOnPhone && (
          <TextButton label="Open" name="Open in Calendar" onPress={() => handOver(live.event)} />
        )}
      </View>
    </>
  );
}
