// Stands in for the phone's files, share sheet and document picker.
const contents = new Map<string, Buffer>();

export const files = {
  /** What the share sheet was last handed. */
  shared: null as null | { name: string; text: string },
  /** What the picker answers with next. */
  toPick: null as null | { bytes: Buffer; size?: number },
  reads: 0,
  /** Damages what is written, as a full disk might. */
  damage: null as null | ((text: string) => string),
  list: () => [...contents.keys()],
  wipe() {
    contents.clear();
    Object.assign(files, { shared: null, toPick: null, reads: 0, damage: null });
  }
};

const join = (parts) => parts.map((part) => part.uri ?? part).join('/');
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
  async write(text, { append }) {
    await Promise.resolve();
    contents.set(
      this.uri,
      Buffer.concat([
        append ? contents.get(this.uri) : Buffer.alloc(0),
        Buffer.from(files.damage?.(text) ?? text)
      ])
    );
  }
  async bytes() {
    files.reads += 1;
    return new Uint8Array(contents.get(this.uri));
  }
}

export const fileSystem = { Directory, File, Paths: { cache: { uri: 'file:///cache' } } };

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
