import { InvoiceScreen } from '../../screens/invoices/detail/InvoiceScreen';
import { InvoiceEditScreen } from '../../screens/invoices/edit/InvoiceEditScreen';
import { InvoiceSettingsScreen } from '../../screens/invoices/InvoiceSettingsScreen';
import { InvoicesScreen } from '../../screens/invoices/InvoicesScreen';
import { Stack } from '../Stack';

export type InvoiceRoutes = {
  Invoices: undefined;
  /** Without `invoiceId`, it displays the show's current invoice. */
  Invoice: { showId: string; invoiceId?: string };
  InvoiceEdit: { showId: string; invoiceId?: string };
  InvoiceSettings: undefined;
};

export const INVOICE_SCREENS = (
  <Stack.Group>
    <Stack.Screen name="Invoices" component={InvoicesScreen} />
    <Stack.Screen name="Invoice" component={InvoiceScreen} />
    <Stack.Screen name="InvoiceEdit" component={InvoiceEditScreen} />
    <Stack.Screen name="InvoiceSettings" component={InvoiceSettingsScreen} />
  </Stack.Group>
);
