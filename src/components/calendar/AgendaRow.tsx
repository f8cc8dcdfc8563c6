import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import Tap from '@/components/buttons/Tap';
import Icon from '@/components/Icon';
import AppText from '@/components/text/AppText';
import { formatDate } from '@/device/formats';
import { useTextScale } from '@/device/textScale';
import { usePalette } from '@/hooks/usePalette';
import type { Permission } from '@/lib/deviceTypes';
import { anniversaryKindLabels } from '@/lib/labels/anniversaries';
import { navigation } from '@/lib/routes';
import { getAgeLabel, getAnniversaryTitle } from '@/rules/anniversaries/yearlyDates';
import type { AgendaItem } from '@/rules/calendar/agenda';
import { needsAttention } from '@/rules/calendar/status';
import { getDayOfMonth, getDaysBetween } from '@/utils/dates';
import { getCountdown, joinParts } from '@/utils/words';

import EventMark from './EventMark';
import { getEventWords, getStatusNote } from './eventWords';
import Line from './Line';
import { openEvent } from './openEvent';

type AgendaRowProps = {
  item: AgendaItem;
  isFirst: boolean;
  today: string;
  access: Permission | null;
};

type Content = ComponentProps<typeof Line> & { name: string; onPress: () => void };

const COUNTDOWN_DAYS = 7;

const styles = StyleSheet.create({
  line: { minHeight: 46, flexDirection: 'row', alignItems: 'center', gap: 8, paddingVertical: 3 },
  besideDay: { marginLeft: 72 },
  day: { position: 'absolute', top: 4, width: 70 },
  stackedDay: { flexDirection: 'row', alignItems: 'baseline', gap: 8, paddingTop: 4 }
});

function getContent(item: AgendaItem, access: Permission | null): Content {
  const { date } = item;
  if (item.kind === 'event') {
    const { event } = item;
    return {
      ...getEventWords(event, date, getStatusNote(event, access)),
      mark: <EventMark event={event} />,
      title: event.title,
      repeats: event.repeats,
      isUrgent: needsAttention(event.row),
      onPress: () => openEvent(event)
    };
  }
  if (item.kind === 'anniversary') {
    const { id, kind } = item.anniversary;
    const [title, detail] = [getAnniversaryTitle(item.anniversary), getAgeLabel(item)];
    return {
      mark: <Icon name={anniversaryKindLabels[kind].icon} size={18} tone="danger" />,
      title,
      detail,
      name: joinParts(title, detail),
      onPress: () => navigation.navigate('Anniversary', { id })
    };
  }
  return {
    mark: <Icon name="plus" size={18} tone="quiet" />,
    title: 'Nothing planned',
    isQuiet: true,
    detail: null,
    name: 'Nothing planned',
    onPress: () => navigation.navigate('Event', { id: 'new', date })
  };
}

/** The coming week counts down. Any other day names its month, since the list runs over several. */
function getDayCaption(date: string, today: string): string {
  const isSoon = date >= today && getDaysBetween(today, date) <= COUNTDOWN_DAYS;
  return isSoon ? getCountdown(date, today) : formatDate(date, 'monthShort', today);
}

export default function AgendaRow({ item, isFirst, today, access }: AgendaRowProps): ReactNode {
  const { divider } = usePalette();
  const isStacked = useTextScale() > 1.2;

  const { date, startsDay } = item;
  const { name, onPress, ...line } = getContent(item, access);

  return (
    <View style={startsDay && !isFirst && { borderTopWidth: 1, borderColor: divider }}>
      {startsDay && (
        <View aria-hidden style={isStacked ? styles.stackedDay : styles.day}>
          <AppText
            variant="strong"
            tone={date === today ? 'accent' : 'text'}
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {`${formatDate(date, 'weekdayShort').toUpperCase()} ${getDayOfMonth(date)}`}
          </AppText>
          <AppText variant="small" tone="quiet" numberOfLines={1}>
            {getDayCaption(date, today)}
          </AppText>
        </View>
      )}
      <Tap
        aria-label={joinParts(name, formatDate(date, 'long', today))}
        style={[styles.line, !isStacked && styles.besideDay]}
        onPress={onPress}
      >
        <Line {...line} />
      </Tap>
    </View>
  );
}
