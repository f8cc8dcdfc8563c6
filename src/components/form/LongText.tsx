import { type ReactNode, useRef, useState } from 'react';
import { View } from 'react-native';

import ErrorText from '@/components/text/ErrorText';
import { MAX_LONG_TEXT } from '@/lib/limits';
import { useDrafts } from '@/providers/DatabaseProvider';
import { countOf } from '@/utils/words';

import Input from './Input';
import LockedText from './LockedText';

type LongTextProps = {
  label: string;
  initialText: string;
  minHeight?: number;
  readOnly?: boolean;
  autoFocus?: boolean;
  onChange: (text: string) => void;
};

/** Uncontrolled, because writing into a focused field breaks dictation. */
export default function LongText({
  initialText,
  minHeight = 84,
  onChange,
  ...rest
}: LongTextProps): ReactNode {
  const drafts = useDrafts();
  const [openingText] = useState(initialText);
  const latestText = useRef(initialText);
  const [excess, setExcess] = useState(Math.max(0, initialText.length - MAX_LONG_TEXT));

  function handleChange(text: string): void {
    setExcess(Math.max(0, text.length - MAX_LONG_TEXT));
    latestText.current = text;
    onChange(text);
  }

  return (
    <View className="gap-1">
      <LockedText isLocked={!!rest.readOnly} getText={() => latestText.current}>
        <Input
          multiline
          scrollEnabled={false}
          defaultValue={openingText}
          className="rounded-lg bg-card px-4 py-3"
          style={{ minHeight }}
          onChangeText={handleChange}
          onBlur={() => void drafts.saveAll()}
          {...rest}
        />
      </LockedText>
      {excess > 0 && <ErrorText message={`${countOf(excess, 'character')} too long to save.`} />}
    </View>
  );
}
