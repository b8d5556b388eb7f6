import type { ReactElement } from 'react';
import { FigureRow } from '../../../components/feedback/LabeledValue';
import { formatCentsCompact } from '../../../formatters/money';
import type { Show } from '../../../model/shows/show';

export function ShowFigures({ show }: { show: Show }): ReactElement {
  const fee =
    show.feeCents === null ? 'Not set' : formatCentsCompact(show.feeCents);
  return <FigureRow figures={[{ label: 'Fee', value: fee }]} />;
}
