/** A phone app is not asked before it closes; it saves as it leaves the foreground. */
export function guardClosing(_hasUnsavedWork: () => boolean): () => void {
  return () => undefined;
}
