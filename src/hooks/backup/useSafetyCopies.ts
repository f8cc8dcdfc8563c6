import { useConfirm } from '@/hooks/useAsk';
import { useRead } from '@/hooks/useRead';
import { useAction } from '@/hooks/useWrite';
import type { SafetyCopy } from '@/lib/records/backup';
import { deleteSafetyCopy, getSafetyCopies } from '@/storage/backup/safetyCopies';

type SafetyCopies = { copies: SafetyCopy[]; onRemove: (id: number) => Promise<void> };

export function useSafetyCopies(): SafetyCopies {
  const act = useAction();
  const confirm = useConfirm();
  return {
    copies: useRead(getSafetyCopies) ?? [],
    async onRemove(id) {
      if (
        await confirm('Remove this safety copy?', 'What it holds can’t be brought back.', 'Remove')
      )
        await act((db) => deleteSafetyCopy(db, id));
    }
  };
}
