import { Component, type ReactNode } from 'react';
import { View } from 'react-native';

import TextButton from '@/components/buttons/TextButton';
import { hideSplash } from '@/device/splash';
import { getErrorMessage } from '@/lib/errors';
import { navigation } from '@/lib/routes';

import Recovery from './Recovery';

type CrashGuardProps = { children: ReactNode };
type CrashGuardState = { cause: string | null };

/** Catches a screen that throws, and offers a way out. Its editors save as they close. */
export default class CrashGuard extends Component<CrashGuardProps, CrashGuardState> {
  state: CrashGuardState = { cause: null };

  static getDerivedStateFromError(error: unknown): CrashGuardState {
    return { cause: getErrorMessage(error) };
  }

  componentDidCatch(): void {
    hideSplash();
  }

  handleRetry = (): void => this.setState({ cause: null });

  handleLeave = (): void => {
    this.handleRetry();
    if (navigation.isReady()) navigation.reset({ routes: [{ name: 'Tabs' }] });
  };

  render(): ReactNode {
    const { cause } = this.state;
    if (cause === null) return this.props.children;
    return (
      <View className="flex-1 bg-page">
        <Recovery title="This screen hit a problem" cause={cause} onRetry={this.handleRetry} />
        <View className="px-4 pb-12">
          <TextButton look="filled" label="Go to today" onPress={this.handleLeave} />
        </View>
      </View>
    );
  }
}
