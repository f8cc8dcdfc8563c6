import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import RoundButton from '@/components/buttons/RoundButton';
import AppText from '@/components/text/AppText';
import ErrorText from '@/components/text/ErrorText';
import { navigation } from '@/lib/routes';

import SheetBody from './SheetBody';

type SheetProps = {
  title: string;
  tint?: string;
  failure?: string | null;
  canSave?: boolean;
  children: ReactNode;
  onSave?: () => void;
  onDelete?: () => void;
};

function handleClose(): void {
  navigation.goBack();
}

/** As tall as its content: close and confirm on top, delete below. */
export default function Sheet({
  title,
  tint,
  failure,
  canSave = true,
  children,
  onSave,
  onDelete
}: SheetProps): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
      <Pressable
        aria-hidden
        tabIndex={-1}
        className="grow"
        style={{ minHeight: insets.top + 16 }}
        onPress={handleClose}
      />
      <View
        role="dialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={handleClose}
        className="shrink rounded-t-xl border-t border-divider bg-sheet"
      >
        <View className="gap-2 px-4 pb-3 pt-4">
          <View className="flex-row items-center gap-2">
            <RoundButton icon="close" label="Close" onPress={handleClose} />
            <AppText variant="heading" role="heading" maxScale={1.4} className="flex-1 text-center">
              {title}
            </AppText>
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
        <SheetBody>
          {children}
          {onDelete && (
            <RoundButton icon="trash-can-outline" label="Delete" tone="danger" onPress={onDelete} />
          )}
        </SheetBody>
      </View>
    </KeyboardAvoidingView>
  );
}
