import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import Chip from '@/components/buttons/Chip';
import DateTimeInput from '@/components/form/DateTimeInput';
import FieldRow from '@/components/form/FieldRow';
import type { IconName } from '@/components/Icon';
import Group from '@/components/layout/Group';
import { useHistorySpan } from '@/hooks/history/useHistory';
import { usePalette } from '@/hooks/usePalette';
import type { HistoryFilter } from '@/lib/routes/journal';

import SearchBox from './SearchBox';

type FilterChipProps = { label: string; icon: IconName; isOn: boolean; onPress: () => void };
type HistoryFiltersProps = { filter: HistoryFilter; onChange: (changes: HistoryFilter) => void };

function FilterChip({ icon, isOn, ...rest }: FilterChipProps): ReactNode {
  const { accent } = usePalette();
  return (
    <Chip
      role="checkbox"
      aria-checked={isOn}
      icon={isOn ? 'check' : icon}
      color={isOn ? accent : undefined}
      {...rest}
    />
  );
}

/** A phone's picker can't be empty, so a date that is not set shows that end of History. */
function DateFilter({ filter: { from, to }, onChange }: HistoryFiltersProps): ReactNode {
  const span = useHistorySpan();
  const error = from && to && to < from ? 'The end can’t be before the start.' : undefined;
  return (
    <Group>
      <FieldRow label="From">
        <DateTimeInput
          mode="date"
          label="From"
          value={from ?? span.from}
          onChange={(picked) => onChange({ from: picked })}
        />
      </FieldRow>
      <FieldRow label="To" error={error}>
        <DateTimeInput
          mode="date"
          label="To"
          value={to ?? span.to}
          onChange={(picked) => onChange({ to: picked })}
        />
      </FieldRow>
    </Group>
  );
}

export default function HistoryFilters({ filter, onChange }: HistoryFiltersProps): ReactNode {
  const [hasDates, setHasDates] = useState(false);

  const hasLabel = filter.label !== undefined;

  function handleToggleDates(): void {
    setHasDates(!hasDates);
    onChange({ from: undefined, to: undefined });
  }

  return (
    <View className="gap-1">
      <View className="flex-row flex-wrap gap-x-1.5">
        <FilterChip
          label="By label"
          icon="tag-outline"
          isOn={hasLabel}
          onPress={() => onChange({ label: hasLabel ? undefined : '' })}
        />
        <FilterChip
          label="By dates"
          icon="calendar-range"
          isOn={hasDates}
          onPress={handleToggleDates}
        />
      </View>
      {hasLabel && (
        <SearchBox
          icon="tag-outline"
          label="Label"
          placeholder="Any label"
          value={filter.label}
          onChangeText={(label) => onChange({ label })}
        />
      )}
      {hasDates && <DateFilter filter={filter} onChange={onChange} />}
    </View>
  );
}
