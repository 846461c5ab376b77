interface ResizeOptions {
  maxSidePx: number;
  contentType: 'image/jpeg' | 'image/png';
  /** From 0 to 1. PNG ignores it. */
  quality: number;
}

export interface ImageResizerAdapter {
  /** Saves an upright copy without metadata, never enlarged, and returns its URI. */
  resizeImage: (uri: string, options: ResizeOptions) => Promise<string>;
}
