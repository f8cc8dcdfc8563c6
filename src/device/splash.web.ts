// A browser has no splash.
export function holdSplash(): void {}

export function hideSplash(): void {}
