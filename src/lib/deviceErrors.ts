/** The write is not safe through the calendar library, so it belongs in the phone's own editor. */
export class NeedsHandOver extends Error {}

/** The phone did not answer in time. A write can't be cancelled, and may still take effect. */
export class NoAnswer extends Error {
  /** Resolves when the write does end, however it ends, and at once if none had begun. */
  readonly settled: Promise<void>;

  constructor(write: Promise<unknown> | null) {
    super('The phone’s calendar did not answer.');
    this.settled = Promise.allSettled([write]).then(() => undefined);
  }
}
