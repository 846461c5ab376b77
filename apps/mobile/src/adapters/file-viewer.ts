export interface FileViewerAdapter {
  /** Shows a file that is stored on the phone. */
  openFile: (file: { uri: string; name: string; contentType: string }) => Promise<void>;
}
