import type { ReactNode } from 'react';
import { View } from 'react-native';

import Group from '@/components/layout/Group';
import AppText from '@/components/text/AppText';
import { useTextScale } from '@/device/textScale';
import { type Backup, type CountedTable, countedTables, type Counts } from '@/lib/records/backup';

type CountsTableProps = { backup: Backup; here?: Counts };

const TITLES: Record<CountedTable, string> = {
  journalEntries: 'Journal entries',
  freeWrites: 'Free writes',
  habits: 'Habits',
  tasks: 'Tasks',
  taskSeries: 'Repeating tasks',
  events: 'Events',
  anniversaries: 'Anniversaries',
  reviews: 'Reviews'
};

const COLUMN = 'w-[72px] text-right';

/** A backup's counts beside the app's. Large text has no room for columns, and gets sentences. */
export default function CountsTable({ backup, here }: CountsTableProps): ReactNode {
  const hasColumns = useTextScale() < 1.15;
  return (
    <Group>
      {hasColumns && !!here && (
        <View aria-hidden className="flex-row justify-end px-4 py-2">
          {['Here now', 'Backup'].map((heading) => (
            <AppText key={heading} variant="caption" tone="quiet" className={COLUMN}>
              {heading}
            </AppText>
          ))}
        </View>
      )}
      {countedTables.map((table) => {
        const { count } = backup.tables[table];
        const sentence = `${count} in the backup${here ? `, ${here[table]} here now` : ''}`;
        return hasColumns ? (
          <View
            key={table}
            accessible
            role="group"
            aria-label={`${TITLES[table]}: ${sentence}`}
            className="flex-row items-center px-4 py-2"
          >
            <AppText className="flex-1">{TITLES[table]}</AppText>
            {here && (
              <AppText variant="control" tone="quiet" className={COLUMN}>
                {here[table]}
              </AppText>
            )}
            <AppText variant="strong" className={COLUMN}>
              {count}
            </AppText>
          </View>
        ) : (
          <View key={table} accessible className="px-4 py-2">
            <AppText>{TITLES[table]}</AppText>
            <AppText variant="caption" tone="quiet">
              {sentence}
            </AppText>
          </View>
        );
      })}
    </Group>
  );
}
