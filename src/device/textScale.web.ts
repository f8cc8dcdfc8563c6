const BROWSER_DEFAULT_PX = 16;

/** React Native sizes text in pixels, which a browser's text size setting does not reach. */
export const manualTextScale: number =
  parseFloat(getComputedStyle(document.documentElement).fontSize) / BROWSER_DEFAULT_PX;

export function useTextScale(): number {
  return manualTextScale;
}
