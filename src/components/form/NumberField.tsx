import { type ReactNode, useState } from 'react';
import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';

import AppText from '@/components/text/AppText';

import FieldRow from './FieldRow';
import NumberInput from './NumberInput';

type NumberFieldProps<Values extends FieldValues> = {
  control: Control<Values>;
  name: FieldPath<Values>;
  label: string;
  placeholder?: string;
  suffix?: string;
};

/** The form gets a number, null when the field is empty, or NaN for the schema to refuse. */
export default function NumberField<Values extends FieldValues>({
  control,
  name,
  label,
  placeholder,
  suffix
}: NumberFieldProps<Values>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const [text, setText] = useState(String(field.value ?? ''));

  function handleChange(typed: string): void {
    setText(typed);
    field.onChange(typed.trim() ? Number(typed) : null);
  }

  return (
    <FieldRow label={label} error={fieldState.error?.message}>
      <NumberInput
        label={label}
        placeholder={placeholder}
        text={text}
        width={placeholder ? 96 : 64}
        onChange={handleChange}
      />
      {!!suffix && (
        <AppText variant="control" tone="quiet" className="pr-2">
          {suffix}
        </AppText>
      )}
    </FieldRow>
  );
}
