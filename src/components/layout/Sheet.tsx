import { type ReactNode, useState } from 'react';
import { Pressable, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import RoundButton from '@/components/buttons/RoundButton';
import { handlePress } from '@/components/buttons/Tap';
import NoticeBar from '@/components/feedback/NoticeBar';
import AppText from '@/components/text/AppText';
import ErrorText from '@/components/text/ErrorText';
import { navigation } from '@/lib/routes';
import { isSecondTap } from '@/rules/secondTap';

import DragDown from './DragDown';
import SheetBody from './SheetBody';

type SheetProps = {
  title: string;
  subtitle?: string;
  tint?: string;
  failure?: string | null;
  canSave?: boolean;
  children: ReactNode;
  /** Goes beside Delete. */
  footer?: ReactNode;
  onSave?: () => void;
  onDelete?: () => void;
};

const HEADER_HEIGHT = 72;

function handleClose(): void {
  navigation.goBack();
}

/** As tall as its content: close and confirm on top, delete below. It drags down to close. */
export default function Sheet({
  title,
  subtitle,
  tint,
  failure,
  canSave = true,
  children,
  footer,
  onSave,
  onDelete
}: SheetProps): ReactNode {
  const insets = useSafeAreaInsets();
  const [isScrolling, setIsScrolling] = useState(true);
  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
      <Pressable
        aria-hidden
        tabIndex={-1}
        className="grow"
        style={{ minHeight: insets.top + 16 }}
        onPress={(event) => handlePress(event, '', () => !isSecondTap() && handleClose())}
      />
      <NoticeBar isInSheet />
      <DragDown gripHeight={isScrolling ? HEADER_HEIGHT : undefined} onDismiss={handleClose}>
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={handleClose}
          className="shrink rounded-t-xl border-t border-divider bg-sheet"
        >
          <View className="gap-2 px-4 pb-3 pt-1.5">
            <View className="-mb-0.5 h-1 w-9 self-center rounded-full bg-divider" />
            <View className="flex-row items-center gap-2">
              <RoundButton icon="close" label="Close" onPress={handleClose} />
              <View className="flex-1">
                <AppText variant="heading" role="heading" maxScale={1.4} className="text-center">
                  {title}
                </AppText>
                {!!subtitle && (
                  <AppText variant="small" tone="quiet" numberOfLines={1} className="text-center">
                    {subtitle}
                  </AppText>
                )}
              </View>
              {onSave ? (
                <RoundButton
                  icon="check"
                  label="Save"
                  look="filled"
                  fill={tint}
                  disabled={!canSave}
                  onPress={onSave}
                />
              ) : (
                <View className="w-11" />
              )}
            </View>
            <ErrorText message={failure} />
          </View>
          <SheetBody isScrolling={isScrolling} onOverflow={setIsScrolling}>
            {children}
            {!!(onDelete || footer) && (
              <View className="flex-row items-center gap-2">
                {onDelete && (
                  <RoundButton
                    icon="trash-can-outline"
                    label="Delete"
                    tone="danger"
                    onPress={onDelete}
                  />
                )}
                {footer}
              </View>
            )}
          </SheetBody>
        </View>
      </DragDown>
    </KeyboardAvoidingView>
  );
}
