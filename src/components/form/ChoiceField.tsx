import type { ReactNode } from 'react';
import {
  type Control,
  type FieldPath,
  type FieldPathValue,
  type FieldValues,
  useController
} from 'react-hook-form';

import Choices, { type Choice } from './Choices';

type ChoiceFieldProps<Values extends FieldValues, Name extends FieldPath<Values>> = {
  control: Control<Values>;
  name: Name;
  label: string;
  choices: readonly Choice<FieldPathValue<Values, Name>>[];
  onChosen?: (value: FieldPathValue<Values, Name>) => void;
};

export default function ChoiceField<Values extends FieldValues, Name extends FieldPath<Values>>({
  control,
  name,
  label,
  choices,
  onChosen
}: ChoiceFieldProps<Values, Name>): ReactNode {
  const { field } = useController({ control, name });

  function handleChange(value: FieldPathValue<Values, Name>): void {
    field.onChange(value);
    onChosen?.(value);
  }

  return (
    <Choices
      hasCaption
      label={label}
      choices={choices}
      value={field.value}
      onChange={handleChange}
    />
  );
}
