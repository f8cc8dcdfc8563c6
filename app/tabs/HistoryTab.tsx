import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import TextButton from '@/components/buttons/TextButton';
import EmptyState from '@/components/feedback/EmptyState';
import HistoryFilters from '@/components/history/HistoryFilters';
import HistoryResults from '@/components/history/HistoryResults';
import Heading from '@/components/layout/Heading';
import Screen from '@/components/layout/Screen';
import { useDebounced } from '@/hooks/useDebounced';
import { useSteadyRead } from '@/hooks/useRead';
import { openTab, type ScreenProps } from '@/lib/routes';
import { findDays, type HistoryFilter } from '@/storage/history/search';
import type { Db } from '@/storage/schema';
import { chunk } from '@/utils/lists';
import { countOf } from '@/utils/words';

const PAGE_SIZE = 20;
const TYPING_PAUSE_MS = 120;

async function search(
  db: Db,
  filter: HistoryFilter
): Promise<{ filter: HistoryFilter; dates: string[] }> {
  return { filter, dates: await findDays(db, filter) };
}

function History({ openingText }: { openingText: string }): ReactNode {
  const [filter, setFilter] = useState<HistoryFilter>({
    text: openingText,
    label: '',
    from: '',
    to: ''
  });
  const [pageCount, setPageCount] = useState(1);
  const found = useSteadyRead(search, useDebounced(filter, TYPING_PAUSE_MS));

  function handleChange(changes: Partial<HistoryFilter>): void {
    setFilter({ ...filter, ...changes });
    setPageCount(1);
  }

  return (
    <Screen
      header={
        <Heading title="History" subtitle={found ? countOf(found.dates.length, 'day') : ' '} />
      }
    >
      <HistoryFilters filter={filter} onChange={handleChange} />
      {found &&
        !found.dates.length &&
        (Object.values(found.filter).some(Boolean) ? (
          <EmptyState message="Nothing matches. Try fewer words, or wider dates." />
        ) : (
          <EmptyState
            message="What you write or label is kept here."
            action={{ label: 'Write about today', onPress: () => openTab('Today', {}) }}
          />
        ))}
      {found && (
        <View className="-mt-3">
          {chunk(found.dates.slice(0, pageCount * PAGE_SIZE), PAGE_SIZE).map((dates, page) => (
            <HistoryResults key={page} dates={dates} filter={found.filter} />
          ))}
        </View>
      )}
      {found && found.dates.length > pageCount * PAGE_SIZE && (
        <TextButton look="card" label="Show older" onPress={() => setPageCount(pageCount + 1)} />
      )}
    </Screen>
  );
}

export default function HistoryTab({ route }: ScreenProps<'History'>): ReactNode {
  const text = String(route.params?.q ?? '');
  return <History key={text} openingText={text} />;
}
