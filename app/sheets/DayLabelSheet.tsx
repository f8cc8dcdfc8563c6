import type { ReactNode } from 'react';

import TextField from '@/components/form/TextField';
import Sheet from '@/components/layout/Sheet';
import Hint from '@/components/text/Hint';
import { useDayLabel, useLabelEditor } from '@/hooks/planner/useDayLabel';
import type { ScreenProps } from '@/lib/routes';

type LabelEditorProps = { date: string; label: string };

function LabelEditor({ date, label }: LabelEditorProps): ReactNode {
  const { form, failure, onSave, onDelete } = useLabelEditor(date, label);
  return (
    <Sheet
      title="Label this day"
      failure={failure}
      onSave={onSave}
      onDelete={label ? onDelete : undefined}
    >
      <TextField control={form.control} name="text" label="Day label" autoFocus onSubmit={onSave} />
      <Hint>Up to 40 characters to find it by, such as “First day at school”.</Hint>
    </Sheet>
  );
}

export default function DayLabelSheet({ route: { params } }: ScreenProps<'DayLabel'>): ReactNode {
  const label = useDayLabel(params.date);
  return label !== undefined && <LabelEditor date={params.date} label={label} />;
}
