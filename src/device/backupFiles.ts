import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { IncomingFile, OutgoingFile } from '@/lib/deviceTypes';

export function createOutgoingFile(name: string): OutgoingFile {
  // The last export is removed only now, because its receiver may read it long after the share.
  const folder = new Directory(Paths.cache, 'exports');
  if (folder.exists) folder.delete();
  folder.create();
  const file = new File(folder, name);
  file.create();
  return {
    append: (text) => file.write(text, { append: true }),
    getSize: () => file.size,
    readBytes: () => file.bytes(),
    offer: () => shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' })
  };
}

export async function pickFile(): Promise<IncomingFile | null> {
  // Any type, because Android often labels a real backup as plain bytes.
  const asset = (await getDocumentAsync({ type: '*/*' })).assets?.[0];
  if (!asset) return null;
  const copy = new File(asset.uri);
  return { getSize: () => copy.size, readBytes: () => copy.bytes(), release: () => copy.delete() };
}
