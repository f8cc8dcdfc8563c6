import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import Tap from '@/components/buttons/Tap';
import Icon from '@/components/Icon';
import HabitCircles from '@/components/planner/HabitCircles';
import AppText from '@/components/text/AppText';
import { useDayPlans } from '@/hooks/journal/useDayPlans';
import { useJournalDay } from '@/hooks/journal/useJournalDay';
import type { Answer } from '@/lib/records/journal';
import { summariseDay } from '@/rules/journal/dayPlans';

import PlanRows from './PlanRows';

type DayRecapProps = { date: string; morningAnswers: Answer[] };
type QuoteProps = { caption: string; text: string; isWhole: boolean };

function Quote({ caption, text, isWhole }: QuoteProps): ReactNode {
  return (
    <View className="gap-0.5">
      <AppText variant="small" tone="quiet" numberOfLines={isWhole ? undefined : 2}>
        {caption}
      </AppText>
      <AppText numberOfLines={isWhole ? undefined : 2}>{text.trim()}</AppText>
    </View>
  );
}

/** Opens the evening with the morning's last answer and one line on the day. It unfolds to the rest. */
export default function DayRecap({ date, morningAnswers }: DayRecapProps): ReactNode {
  const plans = useDayPlans(date);
  const journalDay = useJournalDay();
  const [isOpen, setIsOpen] = useState(false);

  const last = morningAnswers.at(-1);
  const summary = plans && summariseDay(plans);
  const morning = date === journalDay ? 'This morning' : 'That morning';
  // The line holds its place while the plans are read, so that the prompts under it stay still.
  const line = (
    <AppText variant="small" tone="quiet" numberOfLines={1} className="shrink">
      {plans ? summary || 'Nothing was planned for the day.' : ' '}
    </AppText>
  );

  if (!last && !summary) return <View className="-my-3 min-h-11 justify-center">{line}</View>;
  return (
    <View className={`gap-3 ${last ? '' : '-mt-3'} ${last || isOpen ? '' : '-mb-3'}`}>
      <View className={`gap-3 ${last ? 'border-l-[3px] border-warning pl-3' : ''}`}>
        <Tap
          aria-expanded={isOpen}
          className="justify-center gap-0.5"
          onPress={() => setIsOpen(!isOpen)}
        >
          {last && (
            <Quote
              caption={`${morning} · ${last.promptText}`}
              text={last.answer}
              isWhole={isOpen}
            />
          )}
          <View className="flex-row items-center gap-1">
            {line}
            <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={16} tone="quiet" />
          </View>
        </Tap>
        {isOpen &&
          morningAnswers
            .slice(0, -1)
            .map(({ promptText, answer }, index) => (
              <Quote key={index} caption={promptText} text={answer} isWhole />
            ))}
      </View>
      {isOpen && !!plans?.habits.length && <HabitCircles habits={plans.habits} canAdd={false} />}
      {/* An older entry lists its plans under the writing. */}
      {isOpen && plans && date >= journalDay && <PlanRows plans={plans} />}
    </View>
  );
}
