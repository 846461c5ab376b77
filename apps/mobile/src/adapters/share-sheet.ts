export interface ShareSheetAdapter {
  /** `shared` does not prove delivery: Android reports it as soon as the sheet opens. Links go inside `text`. */
  shareText: (text: string) => Promise<'shared' | 'dismissed'>;
}
