/** The write is not safe through the calendar library, so it belongs in the phone's own editor. */
export class NeedsHandOver extends Error {}

/** The phone did not answer in time. The call can't be cancelled, and may still take effect. */
export class NoAnswer extends Error {
  /** Resolves when the call does end, however it ends. */
  readonly settled: Promise<void>;

  constructor(call: Promise<unknown>) {
    super('The phone’s calendar did not answer.');
    this.settled = Promise.allSettled([call]).then(() => undefined);
  }
}
