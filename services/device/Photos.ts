/** Private files that each hold one photo, addressed by id. */
export interface PhotoDirectory {
  listIds(): Promise<string[]>;
  /** Resolves to base64, or to null if there is no such photo. */
  readPhoto(id: string): Promise<string | null>;
  /** Stores the whole photo or nothing. */
  writePhoto(id: string, base64: string): Promise<void>;
  deletePhoto(id: string): Promise<void>;
  deleteAllPhotos(): Promise<void>;
}

/** The system may empty `cache` when storage is low. */
export type PhotoLocation = 'documents' | 'cache';

export interface Photos {
  /** Opens the system's picker, which needs no permission. Resolves to downscaled base64, or to null on cancel. */
  pickFromLibrary(): Promise<string | null>;
  openDirectory(location: PhotoLocation, name: string): PhotoDirectory;
}
