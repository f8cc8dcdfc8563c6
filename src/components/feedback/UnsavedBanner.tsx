import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useSyncExternalStore } from 'react';
import { View } from 'react-native';

import TextButton from '@/components/buttons/TextButton';
import { useDrafts } from '@/providers/DatabaseProvider';

import Banner from './Banner';

/** Stays on the tabs for as long as some writing has failed to save. */
export default function UnsavedBanner(): ReactNode {
  const drafts = useDrafts();
  const failure = useSyncExternalStore(drafts.subscribe, () => drafts.getFailure());
  const isFocused = useIsFocused();
  if (!failure || !isFocused) return null;
  return (
    <View className="bg-page px-4 py-1">
      <Banner
        icon="alert-circle-outline"
        tone="danger"
        message={`Some writing isn’t saved. ${failure}`}
      >
        <TextButton label="Retry" onPress={drafts.saveAll} />
      </Banner>
    </View>
  );
}
