import { type ReactNode, useRef, useState } from 'react';
import { View } from 'react-native';

import ErrorText from '@/components/text/ErrorText';
import { useTextScale } from '@/device/textScale';
import { usePalette } from '@/hooks/usePalette';
import { useDrafts } from '@/providers/DatabaseProvider';
import { getExcess } from '@/rules/journal/longText';
import { countOf } from '@/utils/words';

import LockedText from './LockedText';
import TextArea, { type TextAreaProps } from './TextArea';

type LongTextProps = {
  label: string;
  initialText: string;
  minHeight?: number;
  readOnly?: boolean;
  /** Takes the focus on opening, and each time that it is unlocked. */
  autoFocus?: boolean;
  onChange: (text: string) => void;
};

type Selection = { start: number; end: number };
type FieldState = { text: string; selection: Selection; isFocused: boolean };
type FieldProps = TextAreaProps & { getState: () => FieldState };

function getEnd({ length }: string): Selection {
  return { start: length, end: length };
}

/** Starts where the field before it left off, and is given no text or caret after that. */
function Field({
  getState,
  readOnly,
  autoFocus,
  onChangeText,
  onFocus,
  ...rest
}: FieldProps): ReactNode {
  const [{ text, selection, isFocused }] = useState(getState);
  const [isPlacingCaret, setIsPlacingCaret] = useState(autoFocus || isFocused);

  if (readOnly) return <LockedText label={rest.label} minHeight={rest.minHeight} text={text} />;
  return (
    <TextArea
      defaultValue={text}
      autoFocus={autoFocus || isFocused}
      selection={isPlacingCaret ? selection : undefined}
      onFocus={(event) => {
        setIsPlacingCaret(false);
        onFocus?.(event);
      }}
      onChangeText={(typed) => {
        setIsPlacingCaret(false);
        onChangeText?.(typed);
      }}
      {...rest}
    />
  );
}

/**
 * Uncontrolled, because writing into a focused field breaks dictation. React Native gives such a
 * field its `defaultValue` again whenever its look changes, so each new look gets a new field that
 * starts from the latest text (facebook/react-native#43403).
 */
export default function LongText({ initialText, onChange, ...rest }: LongTextProps): ReactNode {
  const drafts = useDrafts();
  const color = usePalette().text;
  const textScale = useTextScale();
  const latest = useRef({ text: initialText, selection: getEnd(initialText), isFocused: false });
  const [excess, setExcess] = useState(() => getExcess(initialText));

  function remember(changes: Partial<FieldState>): void {
    latest.current = { ...latest.current, ...changes };
  }

  function handleChange(text: string): void {
    remember({ text });
    setExcess(getExcess(text));
    onChange(text);
  }

  function handleBlur(): void {
    remember({ isFocused: false, selection: getEnd(latest.current.text) });
    void drafts.saveAll();
  }

  return (
    <View className="gap-1">
      <Field
        key={`${color} ${textScale} ${!!rest.readOnly}`}
        getState={() => latest.current}
        onChangeText={handleChange}
        onSelectionChange={({ nativeEvent: { selection } }) => remember({ selection })}
        onFocus={() => remember({ isFocused: true })}
        onBlur={handleBlur}
        {...rest}
      />
      {excess > 0 && <ErrorText message={`${countOf(excess, 'character')} too long to save.`} />}
    </View>
  );
}
