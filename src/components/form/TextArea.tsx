import type { ComponentProps, ReactNode } from 'react';

import Input from './Input';

export type TextAreaProps = ComponentProps<typeof Input> & { minHeight?: number };

/** A card that grows with its text. The page around it does the scrolling. */
export default function TextArea({ minHeight = 70, ...rest }: TextAreaProps): ReactNode {
  return (
    <Input
      multiline
      scrollEnabled={false}
      className="rounded-lg bg-card px-4 py-3"
      style={{ minHeight }}
      {...rest}
    />
  );
}
