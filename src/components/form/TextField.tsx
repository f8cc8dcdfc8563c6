import type { ReactNode } from 'react';
import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';
import { View } from 'react-native';

import Icon, { type IconName } from '@/components/Icon';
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
  /** Goes before the text, in a row of a group. */
  icon?: IconName;
  onSubmit?: () => void;
};

export default function TextField<Values extends FieldValues>({
  control,
  name,
  label,
  placeholder = label,
  hasCaption,
  icon,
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
        className={`min-h-12 rounded-lg bg-card py-3 pr-4 ${icon ? 'pl-12' : 'pl-4'}`}
        onChangeText={field.onChange}
        onSubmitEditing={onSubmit}
        {...rest}
      />
      {icon && (
        <View className="absolute left-4 top-3.5" style={{ pointerEvents: 'none' }}>
          <Icon name={icon} size={20} tone="quiet" />
        </View>
      )}
      <ErrorText message={fieldState.error?.message} />
    </View>
  );
}
