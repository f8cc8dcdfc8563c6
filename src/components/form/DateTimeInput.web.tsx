import type { ReactNode } from 'react';

import { getTextStyle } from '@/components/text/AppText';
import { usePalette } from '@/hooks/usePalette';
import { LAST_DATE } from '@/lib/limits';

import type { DateTimeInputProps } from './pickerValue';

// The browser's field cannot wrap, so its text stops growing before it outgrows a narrow phone.
const LARGEST_TEXT = 24;

export default function DateTimeInput({
  label,
  mode,
  value,
  startsOpen,
  onChange
}: DateTimeInputProps): ReactNode {
  const palette = usePalette();
  const { fontFamily, fontSize = LARGEST_TEXT } = getTextStyle('control');
  return (
    <input
      type={mode}
      aria-label={label}
      value={value}
      autoFocus={startsOpen}
      max={mode === 'date' ? LAST_DATE : undefined}
      onChange={(event) => onChange(event.target.value)}
      style={{
        fontFamily,
        fontSize: Math.min(fontSize - 1, LARGEST_TEXT),
        minHeight: 44,
        padding: '0 6px 0 8px',
        borderRadius: 10,
        color: palette.text,
        background: palette.well
      }}
    />
  );
}
