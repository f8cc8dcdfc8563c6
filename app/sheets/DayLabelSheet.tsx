import type { ReactNode } from 'react';
import { z } from 'zod';

import TextField from '@/components/form/TextField';
import Sheet from '@/components/layout/Sheet';
import Hint from '@/components/text/Hint';
import { useEditor } from '@/hooks/useEditor';
import { useSnapshot } from '@/hooks/useRead';
import { useWrite } from '@/hooks/useWrite';
import type { ScreenProps } from '@/lib/routes';
import { getDayLabel, setDayLabel } from '@/storage/planner/days';

type LabelEditorProps = { date: string; label: string };

// A blank label removes it; storage refuses one that is too long.
const FORM = z.object({ text: z.string() });

function LabelEditor({ date, label }: LabelEditorProps): ReactNode {
  const write = useWrite();
  const save = (text: string): Promise<void> => write((db) => setDayLabel(db, date, text));
  const { form, failure, onSave, finishWith } = useEditor(FORM, { text: label }, ({ text }) =>
    save(text)
  );
  return (
    <Sheet
      title="Label this day"
      failure={failure}
      onSave={onSave}
      onDelete={label ? () => finishWith(() => save('')) : undefined}
    >
      <TextField control={form.control} name="text" label="Day label" autoFocus onSubmit={onSave} />
      <Hint>A few words to find it by, such as “First day at school”.</Hint>
    </Sheet>
  );
}

export default function DayLabelSheet({ route: { params } }: ScreenProps<'DayLabel'>): ReactNode {
  const label = useSnapshot(getDayLabel, params.date);
  return label !== undefined && <LabelEditor date={params.date} label={label} />;
}
