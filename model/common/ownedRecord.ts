/** The fields that every editable record has. The server sets them. */
export interface OwnedRecord {
  id: string;
  /** The owning user. A show's lineup, itinerary, setlist and payouts have the show's owner. */
  ownerId: string;
  /** Epoch milliseconds of the latest change to any field. */
  updatedAt: number;
}
