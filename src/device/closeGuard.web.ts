/** Has the browser ask before it closes a tab whose last changes are still on their way to disk. */
export function guardClosing(hasUnsavedWork: () => boolean): () => void {
  function handleUnload(event: BeforeUnloadEvent): void {
    if (hasUnsavedWork()) event.preventDefault();
  }
  addEventListener('beforeunload', handleUnload);
  return () => removeEventListener('beforeunload', handleUnload);
}
