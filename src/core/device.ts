/** The little that screens ask of the system directly. */
export interface Device {
  platform: 'android' | 'ios' | 'web';
  /** A browser has no such page, so there it does nothing. */
  openSystemSettings(): Promise<void>;
  openUrl(url: string): Promise<void>;
  copyText(text: string): Promise<void>;
  /** Until the returned function is called. */
  keepScreenOn(): () => void;
}
