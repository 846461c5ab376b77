/** A file on the phone. `contentType` is what the system reports, and may be empty. */
export interface LocalFile {
  uri: string;
  name: string;
  contentType: string;
  /** In bytes. Null when the system does not report it. */
  size: number | null;
}

export class CameraPermissionError extends Error {
  override name = 'CameraPermissionError';
}

/** Each method resolves with no files when the user cancels. */
export interface FilePickerAdapter {
  /** Asks for the camera permission, and rejects with `CameraPermissionError` without it. */
  takePhoto: () => Promise<LocalFile[]>;
  pickImages: (maxCount: number) => Promise<LocalFile[]>;
  pickFile: (contentTypes: readonly string[]) => Promise<LocalFile[]>;
  /** Returns, once, the images that were chosen while Android had destroyed the app's activity. */
  recoverImages: () => Promise<LocalFile[]>;
}
