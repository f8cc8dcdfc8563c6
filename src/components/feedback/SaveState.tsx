import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import Icon from '@/components/Icon';
import AppText from '@/components/text/AppText';
import { useSaveStatus } from '@/hooks/useSaveStatus';

type SaveStateProps = { draftKey: string; isHidden?: boolean };

/** Says "Saving…" or "Saved" once something has been typed. `WritingHeader` shows any failure. */
export default function SaveState({ draftKey, isHidden }: SaveStateProps): ReactNode {
  const { isWaiting, failure } = useSaveStatus(draftKey);
  const [hasTyped, setHasTyped] = useState(false);

  if (isWaiting && !hasTyped) setHasTyped(true);

  if (!hasTyped || isHidden || failure) return null;
  return (
    <View className="flex-row items-center gap-1">
      {!isWaiting && <Icon name="check" size={16} tone="quiet" />}
      <AppText variant="caption" tone="quiet" maxScale={1.3}>
        {isWaiting ? 'Saving…' : 'Saved'}
      </AppText>
    </View>
  );
}
