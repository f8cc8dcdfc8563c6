import { Children, type ReactNode } from 'react';
import { View } from 'react-native';

import TextButton from '@/components/buttons/TextButton';
import { navigation } from '@/lib/routes';

type ShortListProps = { date: string; children: ReactNode };

const MAX_ROWS = 25;

/** Some of a day's rows on a page of writing. A day of hundreds is left to the planner's own list. */
export default function ShortList({ date, children }: ShortListProps): ReactNode {
  const rows = Children.toArray(children);
  return (
    <View>
      {rows.slice(0, MAX_ROWS)}
      {rows.length > MAX_ROWS && (
        <TextButton
          label={`${rows.length - MAX_ROWS} more in the planner`}
          onPress={() => navigation.navigate('PlannerDay', { date })}
        />
      )}
    </View>
  );
}
