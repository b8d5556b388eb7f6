export interface ReceiptTables {
  receipts: {
    ownerId: string;
    id: string;
    image: Buffer;
    byteCount: number;
    /** When it was uploaded, or an entry was last found to refer to it, in epoch milliseconds. */
    lastReferencedAt: number;
  };
}
