import type { ReactNode } from 'react';

import { useTextScale } from '@/device/textScale';

import Input from './Input';

type NumberInputProps = {
  label: string;
  text: string;
  width: number;
  placeholder?: string;
  onChange: (text: string) => void;
};

export default function NumberInput({
  text,
  width,
  onChange,
  ...rest
}: NumberInputProps): ReactNode {
  const textScale = useTextScale();
  return (
    <Input
      value={text}
      inputMode="numeric"
      selectTextOnFocus
      className="min-h-11 rounded-md bg-well px-2"
      style={{ width: width * textScale, textAlign: 'center' }}
      onChangeText={onChange}
      {...rest}
    />
  );
}
