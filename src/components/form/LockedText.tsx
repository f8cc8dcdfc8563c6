import type { ReactNode } from 'react';

import TextArea from './TextArea';

export type LockedTextProps = { label: string; text: string; minHeight?: number };

/** Text that can be copied but not changed. */
export default function LockedText({ text, ...rest }: LockedTextProps): ReactNode {
  return <TextArea readOnly value={text} {...rest} />;
}
