/** Runs the work one at a time. Calls that arrive meanwhile are served by one more run after it. */
export function coalesce(work: () => Promise<void>): () => Promise<void> {
  let running: Promise<void> | null = null;
  let isWanted = false;

  async function drain(): Promise<void> {
    try {
      // Calls made in the same tick share the first run.
      await Promise.resolve();
      while (isWanted) {
        isWanted = false;
        await work();
      }
    } finally {
      running = null;
    }
  }

  return () => {
    isWanted = true;
    return (running ??= drain());
  };
}
