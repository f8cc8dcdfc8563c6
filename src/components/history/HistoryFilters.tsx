import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import Chip from '@/components/buttons/Chip';
import DateTimeInput from '@/components/form/DateTimeInput';
import FieldRow from '@/components/form/FieldRow';
import Input from '@/components/form/Input';
import Group from '@/components/layout/Group';
import { usePalette } from '@/hooks/usePalette';
import { useToday } from '@/hooks/useToday';
import type { HistoryFilter } from '@/storage/history/search';
import { getYear } from '@/utils/dates';

type HistoryFiltersProps = {
  filter: HistoryFilter;
  onChange: (changes: Partial<HistoryFilter>) => void;
};

const SEARCH_BOX = {
  autoCapitalize: 'none',
  autoCorrect: false,
  returnKeyType: 'search',
  clearButtonMode: 'while-editing',
  className: 'min-h-12 rounded-lg bg-card px-4 py-3'
} as const;

export default function HistoryFilters({ filter, onChange }: HistoryFiltersProps): ReactNode {
  const today = useToday();
  const { accent } = usePalette();
  const [hasLabel, setHasLabel] = useState(false);
  const [hasDates, setHasDates] = useState(false);

  const { text, label, from, to } = filter;

  function handleToggleLabel(): void {
    setHasLabel(!hasLabel);
    onChange({ label: '' });
  }

  function handleToggleDates(): void {
    setHasDates(!hasDates);
    onChange(hasDates ? { from: '', to: '' } : { from: `${getYear(today) - 1}-01-01`, to: today });
  }

  return (
    <View className="gap-1">
      <Input
        label="Search"
        placeholder="Words or a label"
        value={text}
        onChangeText={(typed) => onChange({ text: typed })}
        {...SEARCH_BOX}
      />
      <View className="flex-row flex-wrap gap-x-1.5">
        <Chip
          role="checkbox"
          aria-checked={hasLabel}
          icon={hasLabel ? 'check' : 'tag-outline'}
          label="By label"
          color={hasLabel ? accent : undefined}
          onPress={handleToggleLabel}
        />
        <Chip
          role="checkbox"
          aria-checked={hasDates}
          icon={hasDates ? 'check' : 'calendar-range'}
          label="By dates"
          color={hasDates ? accent : undefined}
          onPress={handleToggleDates}
        />
      </View>
      {hasLabel && (
        <Input
          label="Label"
          placeholder="Label contains"
          autoFocus
          value={label}
          onChangeText={(typed) => onChange({ label: typed })}
          {...SEARCH_BOX}
        />
      )}
      {hasDates && (
        <Group>
          <FieldRow label="From">
            <DateTimeInput
              mode="date"
              label="From"
              value={from}
              onChange={(picked) => onChange({ from: picked })}
            />
          </FieldRow>
          <FieldRow
            label="To"
            error={to && to < from ? 'The end can’t be before the start.' : undefined}
          >
            <DateTimeInput
              mode="date"
              label="To"
              value={to}
              onChange={(picked) => onChange({ to: picked })}
            />
          </FieldRow>
        </Group>
      )}
    </View>
  );
}
