import { useAtom, useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { noticeAtom, topScreenAtom } from '@/atoms/overlays';
import Tap from '@/components/buttons/Tap';
import AppText from '@/components/text/AppText';
import { isSecondTap } from '@/rules/secondTap';

/** A sheet shows only its own notices, above itself. An earlier one is back when the sheet closes. */
export default function NoticeBar({ isInSheet = false }: { isInSheet?: boolean }): ReactNode {
  const [notice, setNotice] = useAtom(noticeAtom);
  const top = useAtomValue(topScreenAtom);
  const isShown = top.kind === 'sheet' ? isInSheet && notice?.screenKey === top.key : !isInSheet;
  if (!notice || !isShown) return null;

  const { message, action } = notice;

  function handleAction(): void {
    if (isSecondTap()) return;
    setNotice(null);
    action?.onPress();
  }

  return (
    <View className="mx-4 mb-2 min-h-12 flex-row items-center rounded-lg bg-notice pl-4">
      <AppText variant="caption" tone="onNotice" role="status" className="flex-1 py-2 pr-3">
        {message}
      </AppText>
      {action && (
        <Tap aria-label={action.label} className="justify-center px-4" onPress={handleAction}>
          <AppText variant="strong" tone="noticeAccent">
            {action.label}
          </AppText>
        </Tap>
      )}
    </View>
  );
}
