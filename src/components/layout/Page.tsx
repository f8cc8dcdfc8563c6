import type { ReactNode } from 'react';
import { View } from 'react-native';

import RoundButton from '@/components/buttons/RoundButton';
import { navigation } from '@/lib/routes';

import Heading from './Heading';
import Screen from './Screen';

type PageProps = { title?: string; subtitle?: string; corner?: ReactNode; children: ReactNode };

/** A screen that is opened over the tabs. */
export default function Page({ title, subtitle, corner, children }: PageProps): ReactNode {
  const header = (
    <View className="flex-row items-center justify-between gap-2">
      <RoundButton icon="chevron-left" label="Back" onPress={() => navigation.goBack()} />
      {corner}
    </View>
  );
  return (
    <Screen header={header}>
      {!!title && <Heading title={title} subtitle={subtitle} />}
      {children}
    </Screen>
  );
}
