import type { ReactNode } from 'react';
import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';
import { View } from 'react-native';

import ErrorText from '@/components/text/ErrorText';
import Hint from '@/components/text/Hint';

import Input from './Input';

type TextFieldProps<Values extends FieldValues> = {
  control: Control<Values>;
  name: FieldPath<Values>;
  label: string;
  placeholder?: string;
  autoFocus?: boolean;
  multiline?: boolean;
  /** Shows the label above the field, where the placeholder says something else. */
  hasCaption?: boolean;
  onSubmit?: () => void;
};

export default function TextField<Values extends FieldValues>({
  control,
  name,
  label,
  placeholder = label,
  hasCaption,
  onSubmit,
  ...rest
}: TextFieldProps<Values>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <View className="gap-1">
      {hasCaption && <Hint>{label}</Hint>}
      <Input
        label={label}
        placeholder={placeholder}
        value={field.value}
        returnKeyType={rest.multiline ? 'default' : 'done'}
        className="min-h-12 rounded-lg bg-card px-4 py-3"
        onChangeText={field.onChange}
        onSubmitEditing={onSubmit}
        {...rest}
      />
      <ErrorText message={fieldState.error?.message} />
    </View>
  );
}
