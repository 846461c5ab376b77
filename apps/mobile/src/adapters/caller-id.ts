/** `unavailable`: Android before version 10, or a phone without the call-screening role. */
export type CallerIdStatus = 'enabled' | 'disabled' | 'unavailable';

export interface CallerIdAdapter {
  /** Whether the user has allowed this app to identify calls. */
  getStatus: () => Promise<CallerIdStatus>;
  /** Opens the system's settings page or prompt. Read the status again when the app is active. */
  requestActivation: () => Promise<void>;
  /** Stores the output of `serializeCallerIdEntries`. `busy` means that the system must be asked again. */
  replaceEntries: (entries: string) => Promise<'replaced' | 'busy'>;
}
