import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useSaveStatus } from '@/hooks/useSaveStatus';

import SaveFailure from './SaveFailure';

/** Stays on the tabs for as long as some writing has failed to save. */
export default function UnsavedBanner(): ReactNode {
  const { failure, onRetry } = useSaveStatus();
  const isFocused = useIsFocused();
  if (!failure || !isFocused) return null;
  return (
    <View className="bg-page px-4 py-1">
      <SaveFailure message={`Some writing isn’t saved. ${failure}`} onRetry={onRetry} />
    </View>
  );
}
