import type { ReactNode } from 'react';

import Heading from './Heading';
import PageHeader from './PageHeader';
import Screen from './Screen';

type PageProps = { title?: string; subtitle?: string; corner?: ReactNode; children: ReactNode };

/** A screen that is opened over the tabs. */
export default function Page({ title, subtitle, corner, children }: PageProps): ReactNode {
  return (
    <Screen header={<PageHeader>{corner}</PageHeader>}>
      {!!title && <Heading title={title} subtitle={subtitle} />}
      {children}
    </Screen>
  );
}
