import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';

import RoundButton from '@/components/buttons/RoundButton';
import Input from '@/components/form/Input';
import Icon, { type IconName } from '@/components/Icon';

type SearchBoxProps = ComponentProps<typeof Input> & { icon: IconName };

export default function SearchBox({ icon, ...rest }: SearchBoxProps): ReactNode {
  return (
    <View className="flex-row items-center rounded-lg bg-card pl-3">
      <Icon name={icon} size={20} tone="quiet" />
      <Input
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        className="min-h-11 flex-1 px-2 py-2"
        {...rest}
      />
      {!!rest.value && (
        <RoundButton
          icon="close-circle"
          look="bare"
          label={`Clear ${rest.label.toLowerCase()}`}
          onPress={() => rest.onChangeText?.('')}
        />
      )}
    </View>
  );
}
