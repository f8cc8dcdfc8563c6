// Stands in for the phone's files, share sheet and document picker.
const contents = new Map<string, Buffer>();

export const files = {
  /** What the share sheet was last handed. */
  shared: null as null | { name: string; text: string },
  /** What the picker answers with next. */
  toPick: null as null | { bytes: Buffer; size?: number },
  /** The size of each read. */
  reads: [] as number[],
  openHandles: 0,
  /** How many bytes all the files together may take. */
  capacity: Infinity,
  /** Damages what is written. */
  damage: null as null | ((text: string) => string),
  list: () => [...contents.keys()],
  wipe() {
    contents.clear();
    Object.assign(files, {
      shared: null,
      toPick: null,
      reads: [],
      openHandles: 0,
      capacity: Infinity,
      damage: null
    });
  }
};

const join = (parts) => parts.map((part) => part.uri ?? part).join('/');
const FileMode = { ReadOnly: 'r', Append: 'wa' };
const PICKED = 'file:///cache/picked';

class Directory {
  uri;
  constructor(...parts) {
    this.uri = join(parts);
  }
  get exists() {
    return contents.has(this.uri);
  }
  create() {
    if (this.exists) throw new Error('It exists already.');
    contents.set(this.uri, Buffer.alloc(0));
  }
  delete() {
    if (!this.exists) throw new Error('It does not exist.');
    for (const uri of files.list()) if (uri.startsWith(this.uri)) contents.delete(uri);
  }
}

class File extends Directory {
  get size() {
    return (this.uri === PICKED && files.toPick.size) || contents.get(this.uri).length;
  }
  open(mode) {
    if (!this.exists) throw new Error('It does not exist.');
    files.openHandles += 1;
    let offset = 0;
    return {
      readBytes: async (length) => {
        if (mode !== FileMode.ReadOnly) throw new Error('File opened write-only');
        const piece = contents.get(this.uri).subarray(offset, (offset += length));
        files.reads.push(piece.length);
        return new Uint8Array(piece);
      },
      writeBytes: async (bytes) => {
        if (mode !== FileMode.Append) throw new Error('File opened read-only');
        const text = Buffer.from(bytes).toString();
        await Promise.resolve();
        contents.set(
          this.uri,
          Buffer.concat([contents.get(this.uri), Buffer.from(files.damage?.(text) ?? text)])
        );
      },
      close: () => void (files.openHandles -= 1)
    };
  }
}

const Paths = {
  cache: { uri: 'file:///cache' },
  get availableDiskSpace() {
    return [...contents.values()].reduce((free, { length }) => free - length, files.capacity);
  }
};

export const fileSystem = { Directory, File, FileMode, Paths };

export const sharing = {
  async shareAsync(uri) {
    files.shared = { name: uri.split('/').at(-1), text: contents.get(uri).toString() };
  }
};

export const documentPicker = {
  async getDocumentAsync() {
    if (!files.toPick) return { canceled: true, assets: null };
    contents.set(PICKED, files.toPick.bytes);
    return { canceled: false, assets: [{ uri: PICKED, name: 'any name.txt', size: null }] };
  }
};
