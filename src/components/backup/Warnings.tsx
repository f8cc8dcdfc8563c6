import type { ReactNode } from 'react';

import Banner from '@/components/feedback/Banner';

export default function Warnings({ messages }: { messages: string[] }): ReactNode {
  return messages.map((message) => (
    <Banner key={message} icon="alert-outline" tone="warning" message={message} />
  ));
}
