export interface SharedDocument {
  /** The file's name without its extension. It may contain any text that the user typed. */
  name: string;
  format: 'pdf' | 'csv' | 'json';
  /** For `pdf`, a complete HTML page for US Letter paper. Otherwise, the text of the file. */
  content: string;
}

/** The system share sheet. Each function resolves to false if the user is known to have dismissed it. */
export interface Sharing {
  shareText(text: string): Promise<boolean>;
  shareDocuments(documents: readonly SharedDocument[]): Promise<boolean>;
  /** Deletes the files that `shareDocuments` wrote. */
  deleteSharedFiles(): Promise<void>;
}
