import type { ReactNode } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useWindowDimensions, View } from 'react-native';

import Tap from '@/components/buttons/Tap';
import AppText from '@/components/text/AppText';
import { formatWeekday, orderedWeekdays } from '@/device/formats';
import type { TaskForm } from '@/lib/records/planner';

/** Below this, seven targets of 44 points don't fit on one line of the sheet. */
const ONE_LINE_WIDTH = 356;

export default function WeekdayField({ control }: { control: Control<TaskForm> }): ReactNode {
  const { field } = useController({ control, name: 'weekdays', rules: { deps: 'endDate' } });
  const share = useWindowDimensions().width < ONE_LINE_WIDTH ? 'w-1/4' : 'grow';

  function handleToggle(weekday: number): void {
    const others = field.value.filter((each) => each !== weekday);
    field.onChange(field.value.includes(weekday) ? others : [...others, weekday].sort());
  }

  return (
    <View role="group" aria-label="Weekdays" className="flex-row flex-wrap gap-y-1.5 p-2">
      {orderedWeekdays.map((weekday) => {
        const isChosen = field.value.includes(weekday);
        return (
          <Tap
            key={weekday}
            role="checkbox"
            aria-checked={isChosen}
            aria-label={formatWeekday(weekday, 'weekday')}
            className={`items-center ${share}`}
            onPress={() => handleToggle(weekday)}
          >
            <View
              className={`h-11 w-11 items-center justify-center rounded-full ${isChosen ? 'bg-accent' : 'bg-well'}`}
            >
              <AppText variant="caption" maxScale={1.2} tone={isChosen ? 'onAccent' : 'text'}>
                {formatWeekday(weekday, 'weekdayShort')}
              </AppText>
            </View>
          </Tap>
        );
      })}
    </View>
  );
}
