import { useAtom, useAtomValue } from 'jotai';
import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { noticeAtom, topScreenAtom } from '@/atoms/overlays';

import NoticeBar from './NoticeBar';

const NOTICE_MS = 8000;
const TAB_BAR_HEIGHT = 60;

/** Keeps the app's one notice above the tab bar and the keyboard, and takes it away in time. */
export default function FloatingNotice(): ReactNode {
  const [notice, setNotice] = useAtom(noticeAtom);
  const { kind } = useAtomValue(topScreenAtom);
  const insets = useSafeAreaInsets();

  const bottom = Math.max(insets.bottom, 12) + (kind === 'tabs' ? TAB_BAR_HEIGHT : 0);

  useEffect(() => {
    if (!notice) return;
    AccessibilityInfo.announceForAccessibility(notice.message);
    const timer = setTimeout(() => setNotice(null), NOTICE_MS);
    return () => clearTimeout(timer);
  }, [notice, setNotice]);

  return (
    notice && (
      <KeyboardStickyView
        offset={{ opened: bottom }}
        style={{ position: 'absolute', left: 0, right: 0, bottom }}
      >
        <NoticeBar />
      </KeyboardStickyView>
    )
  );
}
