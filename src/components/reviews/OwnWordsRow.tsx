import type { ReactNode } from 'react';
import { View } from 'react-native';

import Tap from '@/components/buttons/Tap';
import Icon from '@/components/Icon';
import AppText from '@/components/text/AppText';
import { formatDate } from '@/device/formats';
import { useTextScale } from '@/device/textScale';
import { navigation } from '@/lib/routes';
import type { WordRow } from '@/rules/reviews/ownWords';

type OwnWordsRowProps = { row: WordRow; onToggle: (groupKey: string) => void };

/** A group's heading and its texts are separate rows of a list, drawn to look like one card. */
export default function OwnWordsRow({ row, onToggle }: OwnWordsRowProps): ReactNode {
  const isStacked = useTextScale() > 1.1;

  if (row.kind === 'group') {
    const { key, title, count } = row.group;
    return (
      <View className="mt-2 rounded-t-lg bg-card">
        <Tap
          aria-label={`${title}, ${count}`}
          aria-expanded={row.isUnfolded}
          className="flex-row items-center gap-2 py-2.5 pl-4 pr-3"
          onPress={() => onToggle(key)}
        >
          <AppText variant="strong" maxScale={1.5} className="flex-1">
            {title}
          </AppText>
          <AppText variant="small" tone="quiet">
            {count}
          </AppText>
          <Icon name={row.isUnfolded ? 'chevron-up' : 'chevron-down'} tone="quiet" />
        </Tap>
      </View>
    );
  }

  const { date, text, isWhole, isLast } = row;
  return (
    <View className={`bg-card px-4 ${isLast ? 'rounded-b-lg' : ''}`}>
      <Tap
        className={`border-t border-divider py-2.5 ${isStacked ? '' : 'flex-row gap-2'}`}
        onPress={() => navigation.navigate('PastDay', { date })}
      >
        <AppText variant="small" tone="quiet" className={isStacked ? '' : 'w-12 shrink-0 pt-1'}>
          {formatDate(date, 'dayMonthShort')}
        </AppText>
        <AppText className={isStacked ? '' : 'flex-1'} numberOfLines={isWhole ? undefined : 2}>
          {text}
        </AppText>
      </Tap>
    </View>
  );
}
