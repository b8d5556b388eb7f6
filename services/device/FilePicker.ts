export interface PickedFile {
  name: string;
  /** Null if the file's provider does not report a size. */
  sizeBytes: number | null;
  /** Reads the whole file as UTF-8. */
  readText(): Promise<string>;
}

export interface FilePicker {
  /** Opens the system's file picker. Resolves to null if the user cancels. */
  pickCsvFile(): Promise<PickedFile | null>;
}
