import { useSetAtom } from 'jotai';
import { useEffect } from 'react';

import { noticeAtom, topScreenAtom } from '@/atoms/overlays';
import { navigation } from '@/lib/routes';
import { useDatabase, useReadCache } from '@/providers/DatabaseProvider';

/** Answers with what to call when another screen comes to the top. */
export function useScreenChange(isSheet: (name: string) => boolean): () => void {
  const db = useDatabase();
  const { catchUp } = useReadCache();
  const setTopScreen = useSetAtom(topScreenAtom);
  const setNotice = useSetAtom(noticeAtom);

  useEffect(() => db.replaced.subscribe(() => setNotice(null)), [db, setNotice]);

  return () => {
    const { key = '', name = 'Tabs' } = navigation.getRootState()?.routes.at(-1) ?? {};
    setTopScreen({ key, kind: name === 'Tabs' ? 'tabs' : isSheet(name) ? 'sheet' : 'page' });
    void catchUp();
  };
}
