import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import Icon from '@/components/Icon';
import AppText from '@/components/text/AppText';
import { useTextScale } from '@/device/textScale';
import type { Tone } from '@/lib/theme';

type LineProps = {
  mark: ReactNode;
  title: string;
  detail: string | null;
  time?: string;
  timeTone?: Tone;
  repeats?: boolean;
  isUrgent?: boolean;
  isQuiet?: boolean;
};

const styles = StyleSheet.create({
  mark: { width: 24, flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: 2 },
  words: { flex: 1 }
});

/** The inside of a row: a mark, the title over its detail, and the time. */
export default function Line({
  mark,
  title,
  detail,
  time,
  timeTone,
  repeats,
  isUrgent,
  isQuiet
}: LineProps): ReactNode {
  // Large text needs the whole width, or words would break beside the time.
  const isStacked = useTextScale() > 1.2;
  const clock = !!time && (
    <AppText variant="strong" tone={timeTone}>
      {time}
    </AppText>
  );
  return (
    <>
      <View style={styles.mark}>{mark}</View>
      <View style={styles.words}>
        <AppText tone={isQuiet ? 'quiet' : 'text'} numberOfLines={isStacked ? undefined : 2}>
          {title}
          {repeats && ' '}
          {repeats && <Icon name="repeat" size={14} tone="quiet" />}
        </AppText>
        {!!detail && (
          <AppText
            variant="small"
            tone={isUrgent ? 'warning' : 'quiet'}
            numberOfLines={isStacked ? undefined : 2}
          >
            {detail}
          </AppText>
        )}
        {isStacked && clock}
      </View>
      {!isStacked && clock}
    </>
  );
}
