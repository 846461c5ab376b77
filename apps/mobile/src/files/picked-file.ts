import { type } from 'arktype';

export const pickedFileSchema = type({
  source: "'camera' | 'library' | 'files'",
  uri: 'string',
  name: 'string',
  contentType: 'string',
  size: 'number | null',
});
export type PickedFile = typeof pickedFileSchema.infer;
export type FileSource = PickedFile['source'];
