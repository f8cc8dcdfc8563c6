import { type ReactNode, useState, useSyncExternalStore } from 'react';
import { View } from 'react-native';

import TextButton from '@/components/buttons/TextButton';
import Icon from '@/components/Icon';
import AppText from '@/components/text/AppText';
import ErrorText from '@/components/text/ErrorText';
import { getDraft, getDraftFailure, saveDrafts, subscribeToDrafts } from '@/services/drafts';

/** A quiet one speaks only of failure. */
type SaveStateProps = { draftKey: string; isQuiet?: boolean };

export default function SaveState({ draftKey, isQuiet }: SaveStateProps): ReactNode {
  const isWaiting = useSyncExternalStore(subscribeToDrafts, () => getDraft(draftKey) !== undefined);
  const failure = useSyncExternalStore(subscribeToDrafts, () => getDraftFailure(draftKey));
  const [hasTyped, setHasTyped] = useState(false);

  if (isWaiting && !hasTyped) setHasTyped(true);

  if (failure) {
    return (
      <View className="shrink flex-row items-center justify-end gap-2">
        <View className="shrink">
          <ErrorText message={failure} />
        </View>
        <TextButton label="Retry" onPress={saveDrafts} />
      </View>
    );
  }
  if (!hasTyped || isQuiet) return null;
  return (
    <View className="flex-row items-center gap-1">
      {!isWaiting && <Icon name="check" size={16} tone="quiet" />}
      <AppText variant="caption" tone="quiet">
        {isWaiting ? 'Saving…' : 'Saved'}
      </AppText>
    </View>
  );
}
