import * as SplashScreen from 'expo-splash-screen';

/** Call it before the first draw, at which the splash would otherwise leave. */
export function holdSplash(): void {
  void SplashScreen.preventAutoHideAsync();
}

export function hideSplash(): void {
  SplashScreen.hide();
}
