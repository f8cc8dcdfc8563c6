import { getDocumentAsync } from 'expo-document-picker';

import type { IncomingFile, OutgoingFile } from '@/lib/backupFileTypes';

let lastDownload = '';

export function createOutgoingFile(name: string): OutgoingFile {
  let blob = new Blob();
  return {
    async append(text) {
      blob = new Blob([blob, text], { type: 'application/json' });
    },
    getSize: () => blob.size,
    readBytes: async (length) => new Uint8Array(await blob.slice(0, length).arrayBuffer()),
    async offer() {
      URL.revokeObjectURL(lastDownload);
      lastDownload = URL.createObjectURL(blob);
      Object.assign(document.createElement('a'), { href: lastDownload, download: name }).click();
    }
  };
}

export async function pickFile(): Promise<IncomingFile | null> {
  const { file, uri = '' } =
    (await getDocumentAsync({ type: '*/*', base64: false })).assets?.[0] ?? {};
  if (!file) return null;
  return {
    getSize: () => file.size,
    readBytes: async (length) => new Uint8Array(await file.slice(0, length).arrayBuffer()),
    release: () => URL.revokeObjectURL(uri)
  };
}
