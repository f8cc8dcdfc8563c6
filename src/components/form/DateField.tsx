import type { ReactNode } from 'react';
import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';

import DateTimeInput from './DateTimeInput';
import FieldRow from './FieldRow';

type DateFieldProps<Values extends FieldValues> = {
  control: Control<Values>;
  name: FieldPath<Values>;
  label: string;
  startsOpen?: boolean;
};

export default function DateField<Values extends FieldValues>({
  control,
  name,
  label,
  startsOpen
}: DateFieldProps<Values>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <FieldRow label={label} error={fieldState.error?.message}>
      <DateTimeInput
        mode="date"
        label={label}
        value={field.value}
        startsOpen={startsOpen}
        onChange={field.onChange}
      />
    </FieldRow>
  );
}
