import { type ReactNode, useState, useSyncExternalStore } from 'react';
import { View } from 'react-native';

import TextButton from '@/components/buttons/TextButton';
import Icon from '@/components/Icon';
import AppText from '@/components/text/AppText';
import ErrorText from '@/components/text/ErrorText';
import { useDrafts } from '@/providers/DatabaseProvider';

/** A quiet one speaks only of failure. */
type SaveStateProps = { draftKey: string; isQuiet?: boolean };

export default function SaveState({ draftKey, isQuiet }: SaveStateProps): ReactNode {
  const drafts = useDrafts();
  const isWaiting = useSyncExternalStore(
    drafts.subscribe,
    () => drafts.get(draftKey) !== undefined
  );
  const failure = useSyncExternalStore(drafts.subscribe, () => drafts.getFailure(draftKey));
  const [hasTyped, setHasTyped] = useState(false);

  if (isWaiting && !hasTyped) setHasTyped(true);

  if (failure) {
    return (
      <View className="shrink flex-row items-center justify-end gap-2">
        <View className="shrink">
          <ErrorText message={failure} />
        </View>
        <TextButton label="Retry" onPress={drafts.saveAll} />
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
