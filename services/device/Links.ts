export interface Links {
  /** Opens `url` in the app that handles it. Rejects if there is none. */
  openUrl(url: string): Promise<void>;
}
