import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { IncomingFile, OutgoingFile, ReadableFile } from '@/lib/backupFileTypes';

const BYTES_PER_READ = 1_000_000;

/** In pieces, because on Android `File.bytes` needs twice the file's size in memory. */
async function readBytes(file: File, length: number): Promise<Uint8Array> {
  const bytes = new Uint8Array(length);
  const handle = file.open(FileMode.ReadOnly);
  try {
    for (let filled = 0; filled < length;) {
      const piece = await handle.readBytes(Math.min(BYTES_PER_READ, length - filled));
      if (!piece.length) return bytes.subarray(0, filled);
      bytes.set(piece, filled);
      filled += piece.length;
    }
    return bytes;
  } finally {
    handle.close();
  }
}

/** Through a handle, because on a full iPhone `File.write` appends by a call that crashes the app. */
async function append(file: File, text: string): Promise<void> {
  const bytes = new TextEncoder().encode(text);
  // iOS answers null when it can't tell.
  if ((Paths.availableDiskSpace ?? Infinity) < bytes.length) throw new Error('No space is left.');
  const handle = file.open(FileMode.Append);
  await handle.writeBytes(bytes).finally(() => handle.close());
}

function toReadable(file: File): ReadableFile {
  return { getSize: () => file.size, readBytes: (length) => readBytes(file, length) };
}

export function createOutgoingFile(name: string): OutgoingFile {
  // The last export is removed only now, because its receiver may read it long after the share.
  const folder = new Directory(Paths.cache, 'exports');
  if (folder.exists) folder.delete();
  folder.create();
  const file = new File(folder, name);
  file.create();
  return {
    ...toReadable(file),
    append: (text) =>
      append(file, text).catch((error: unknown) => {
        // Half a file would keep the last of the space from the journal.
        file.delete();
        throw error;
      }),
    offer: () => shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' })
  };
}

export async function pickFile(): Promise<IncomingFile | null> {
  // Any type, because Android often labels a real backup as plain bytes.
  const asset = (await getDocumentAsync({ type: '*/*' })).assets?.[0];
  if (!asset) return null;
  const copy = new File(asset.uri);
  return { ...toReadable(copy), release: () => copy.delete() };
}
