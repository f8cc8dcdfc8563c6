import { type ReactNode, useEffect, useState } from 'react';
import { BackHandler, Platform, ScrollView, useWindowDimensions, View } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import { Menu } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import Tap from '@/components/buttons/Tap';
import Icon, { type IconName } from '@/components/Icon';
import AppText from '@/components/text/AppText';
import ErrorText from '@/components/text/ErrorText';
import { usePalette } from '@/hooks/usePalette';
import { isSecondTap } from '@/rules/secondTap';

import type { Choice } from './Choices';

type MenuRowProps<Value> = {
  label: string;
  icon?: IconName;
  choices: readonly Choice<Value>[];
  value: Value | undefined;
  /** Shown in place of the chosen label. */
  summary?: string;
  error?: string;
  onChange: (value: Value) => void;
};

const ANCHOR = <View style={{ width: 1, height: 1 }} />;

/** A row of a group that shows its choice, and opens a menu of the others. */
export default function MenuRow<Value>({
  label,
  icon,
  choices,
  value,
  summary,
  error,
  onChange
}: MenuRowProps<Value>): ReactNode {
  const { divider } = usePalette();
  // At this height a menu fits above or below any row. Paper would put a taller one under the status bar.
  const maxHeight = useWindowDimensions().height / 2 - useSafeAreaInsets().top / 2 - 16;
  const [isOpen, setIsOpen] = useState(false);

  const shown = summary ?? choices.find((choice) => choice.value === value)?.label ?? 'Choose';

  // Paper's menu lets Android's Back through, which would close the sheet too.
  useEffect(() => {
    if (!isOpen || Platform.OS !== 'android') return;
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      setIsOpen(false);
      return true;
    });
    return () => back.remove();
  }, [isOpen]);

  function handleOpen(): void {
    // The menu is placed once, so the sheet must have come down with the keyboard first.
    void KeyboardController.dismiss().then(() => setIsOpen(true));
  }

  function handleChoose(chosen: Value): void {
    if (isSecondTap()) return;
    setIsOpen(false);
    onChange(chosen);
  }

  return (
    <View>
      <Tap
        aria-label={`${label}, ${shown}`}
        aria-expanded={isOpen}
        className="min-h-12 flex-row flex-wrap content-center items-center gap-x-3 px-4 py-2"
        onPress={handleOpen}
      >
        {icon && <Icon name={icon} size={20} tone="quiet" />}
        <AppText variant="control">{label}</AppText>
        <View className="shrink grow flex-row items-center justify-end gap-1">
          <AppText tone="quiet" className="shrink text-right">
            {shown}
          </AppText>
          <Icon name="unfold-more-horizontal" size={18} tone="quiet" />
        </View>
      </Tap>
      {!!error && (
        <View className="px-3 pb-2">
          <ErrorText message={error} />
        </View>
      )}
      {isOpen && (
        <View className="absolute right-4 top-6">
          <Menu
            visible
            anchor={ANCHOR}
            contentStyle={{ borderRadius: 16, width: 264, borderWidth: 1, borderColor: divider }}
            onDismiss={() => setIsOpen(false)}
          >
            <ScrollView role="menu" aria-label={label} style={{ maxHeight }}>
              {choices.map((choice) => (
                <Tap
                  key={String(choice.value)}
                  role="menuitem"
                  aria-label={choice.label}
                  className="flex-row items-center gap-2 px-4 py-2"
                  onPress={() => handleChoose(choice.value)}
                >
                  <AppText className="flex-1">{choice.label}</AppText>
                  {choice.value === value && <Icon name="check" size={20} tone="accent" />}
                </Tap>
              ))}
            </ScrollView>
          </Menu>
        </View>
      )}
    </View>
  );
}
