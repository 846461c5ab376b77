/** The system has removed a file from the cache directory. */
export class MissingFileError extends Error {
  override name = 'MissingFileError';
}

export interface FileUpload {
  uri: string;
  url: string;
  contentType: string;
  signal: AbortSignal;
  /** `fraction` is from 0 to 1. */
  onProgress: (fraction: number) => void;
}

interface FileDownload {
  url: string;
  /** The stored copy is found by `id` and `name`. */
  id: string;
  name: string;
  signal: AbortSignal;
  onProgress: () => void;
}

/** Moves files between the phone and the backend's signed URLs, and keeps the downloaded ones. */
export interface MediaStore {
  /** Resolves for every HTTP status. Rejects with `MissingFileError`, or with any error when no response arrives. */
  uploadFile: (upload: FileUpload) => Promise<{ status: number; body: string }>;
  /** Returns the URI of the stored copy. Rejects unless the whole file arrives. */
  downloadFile: (download: FileDownload) => Promise<string>;
  findFile: (id: string, name: string) => Promise<string | null>;
  /** Deletes the stored copy, if there is one. */
  deleteFile: (id: string) => Promise<void>;
  /** Deletes every downloaded, picked and resized file. */
  deleteAllFiles: () => Promise<void>;
}
