import { getLocalDate, getLocalTime, toLocalMoment } from '@/utils/dates';

export type DateTimeInputProps = {
  label: string;
  mode: 'date' | 'time';
  /** `YYYY-MM-DD` or `HH:mm`. A browser gives an empty string while the field is incomplete. */
  value: string;
  /** Shows the picker without a tap. */
  startsOpen?: boolean;
  onChange: (value: string) => void;
};

// Clocks change at night and in spring or autumn, so these always exist.
const SAFE_TIME = '12:00';
const SAFE_DATE = '2023-01-15';

export function toPickerDate({ mode, value }: DateTimeInputProps): Date {
  return mode === 'date' ? toLocalMoment(value, SAFE_TIME) : toLocalMoment(SAFE_DATE, value);
}

export function fromPickerDate(mode: DateTimeInputProps['mode'], picked: Date): string {
  return mode === 'date' ? getLocalDate(picked) : getLocalTime(picked);
}
