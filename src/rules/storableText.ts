/** expo-sqlite ends a text at its first NUL, which a paste or another calendar app can bring in. */
export function toStorableText(text: string): string {
  return text.replaceAll('\0', '\ufffd');
}
