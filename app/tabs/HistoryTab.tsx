import type { FlashListRef } from '@shopify/flash-list';
import { type ReactNode, useRef, useState } from 'react';
import { Keyboard, View } from 'react-native';

import EmptyState from '@/components/feedback/EmptyState';
import HistoryFilters from '@/components/history/HistoryFilters';
import HistoryRow from '@/components/history/HistoryRow';
import SearchBox from '@/components/history/SearchBox';
import { openEntry } from '@/components/journal/openWriting';
import Frame from '@/components/layout/Frame';
import Heading from '@/components/layout/Heading';
import LongList from '@/components/layout/LongList';
import { useHistory } from '@/hooks/history/useHistory';
import { useJournalDay } from '@/hooks/journal/useJournalDay';
import { useDebounced } from '@/hooks/useDebounced';
import type { ScreenProps } from '@/lib/routes';
import type { HistoryFilter } from '@/lib/routes/journal';
import { countOf } from '@/utils/words';

const TYPING_PAUSE_MS = 120;

function NoDays({ filter }: { filter: HistoryFilter }): ReactNode {
  const date = useJournalDay();
  if (Object.values(filter).some(Boolean))
    return <EmptyState message="Nothing matches. Try fewer words, or wider dates." />;
  if (filter.label !== undefined)
    return <EmptyState message="No day has a label yet. Tap Label on any day to give it one." />;
  return (
    <EmptyState
      message="What you write or label is kept here."
      action={{
        label: 'Write about today',
        onPress: () => openEntry({ date, session: 'evening' })
      }}
    />
  );
}

function History({ openingQuery }: { openingQuery: string }): ReactNode {
  const [filter, setFilter] = useState<HistoryFilter>({ q: openingQuery || undefined });
  const found = useHistory(useDebounced(filter, TYPING_PAUSE_MS));
  const list = useRef<FlashListRef<string>>(null);

  function handleChange(changes: HistoryFilter): void {
    setFilter({ ...filter, ...changes });
  }

  function handleSearch(typed: string): void {
    handleChange({ q: typed || undefined });
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }

  const header = (
    <View className="-mb-1 gap-2">
      <Heading title="History" subtitle={found ? countOf(found.dates.length, 'day') : ' '} />
      <SearchBox
        icon="magnify"
        label="Search"
        placeholder="Words or a label"
        value={filter.q ?? ''}
        onChangeText={handleSearch}
      />
    </View>
  );

  return (
    <Frame header={header}>
      {found && (
        <LongList
          ref={list}
          data={found.dates}
          keyExtractor={(date) => date}
          renderItem={({ item, index }) => <HistoryRow found={found} date={item} index={index} />}
          ListHeaderComponent={<HistoryFilters filter={filter} onChange={handleChange} />}
          ListEmptyComponent={<NoDays filter={found.filter} />}
          onScrollBeginDrag={() => Keyboard.dismiss()}
        />
      )}
    </Frame>
  );
}

export default function HistoryTab({ route }: ScreenProps<'History'>): ReactNode {
  const query = String(route.params?.q ?? '');
  return <History key={query} openingQuery={query} />;
}
