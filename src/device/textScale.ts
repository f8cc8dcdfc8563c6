import { useWindowDimensions } from 'react-native';

/** The phone enlarges text by itself, so the app adds nothing. */
export const manualTextScale: number = 1;

export function useTextScale(): number {
  return useWindowDimensions().fontScale;
}
