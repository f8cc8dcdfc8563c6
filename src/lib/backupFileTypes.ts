export type ReadableFile = {
  getSize: () => number;
  /** The first `length` bytes. */
  readBytes: (length: number) => Promise<Uint8Array>;
};

export type OutgoingFile = ReadableFile & {
  append: (text: string) => Promise<void>;
  /** The share sheet on a phone, a download in a browser. Neither tells whether it was cancelled. */
  offer: () => Promise<void>;
};

export type IncomingFile = ReadableFile & { release: () => void };
