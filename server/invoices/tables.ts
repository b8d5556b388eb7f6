export interface InvoiceTables {
  /** Every number that was ever reserved or used. */
  invoiceNumbers: {
    ownerId: string;
    number: string;
    sequence: number;
    invoiceId: string;
  };
}
