// SKELETON
import { Stack } from '../Stack';

export type InvoiceRoutes = {
  Invoices: undefined;
  Invoice: { showId: string };
};

export const INVOICE_SCREENS = <Stack.Group>{null}</Stack.Group>;
