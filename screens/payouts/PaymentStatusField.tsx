// SKELETON
import type { ReactElement } from 'react';
import type { RecordEditor } from '../../contexts/editing/useRecordEditor';

export function PaymentStatusField(_props: {
  editor: RecordEditor<'moneyEntry'>;
}): ReactElement | null {
  return null;
}
