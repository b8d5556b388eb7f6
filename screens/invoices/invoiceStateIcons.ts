import type { ListRowProps } from '../../components/lists/ListRow';
import type { InvoiceState } from '../../model/invoices/invoice';

export const INVOICE_STATE_ICONS: Record<
  InvoiceState,
  Pick<ListRowProps, 'icon' | 'iconColor'>
> = {
  draft: { icon: 'file-edit-outline', iconColor: 'textSecondary' },
  sent: { icon: 'send-outline', iconColor: 'accent' },
  overdue: { icon: 'clock-alert-outline', iconColor: 'warning' },
  paid: { icon: 'check-circle-outline', iconColor: 'income' },
};
