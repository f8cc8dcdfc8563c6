import type { ReactNode } from 'react';
import { View } from 'react-native';

import Tap from '@/components/buttons/Tap';
import AppText from '@/components/text/AppText';
import { useInk } from '@/hooks/useInk';
import { joinParts } from '@/utils/words';

type DatedLineProps = {
  title: string;
  detail: string;
  /** Read out last, since the date beside the line is not part of the button. */
  spokenDate: string;
  color: string | null;
  note?: string;
  isUrgent?: boolean;
  onPress: () => void;
};

export default function DatedLine({
  title,
  detail,
  spokenDate,
  color,
  note,
  isUrgent,
  onPress
}: DatedLineProps): ReactNode {
  const ink = useInk();
  return (
    <Tap
      aria-label={joinParts(title, detail, note, spokenDate)}
      className="flex-row gap-2 py-2.5"
      onPress={onPress}
    >
      <View className="mt-2 h-2 w-2 rounded-full" style={{ backgroundColor: ink(color) }} />
      <View className="flex-1">
        <AppText>
          {title}
          {!!detail && <AppText variant="caption" tone="quiet">{` ${detail}`}</AppText>}
        </AppText>
        {!!note && (
          <AppText variant="small" tone={isUrgent ? 'warning' : 'quiet'}>
            {note}
          </AppText>
        )}
      </View>
    </Tap>
  );
}
