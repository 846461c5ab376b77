import { File } from 'expo-file-system';
import {
  getPendingResultAsync,
  type ImagePickerResult,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import { CameraPermissionError, type FilePickerAdapter, type LocalFile } from '../file-picker.ts';
import { createUniqueDirectory } from './file-directories.ts';

export const nativeFilePicker: FilePickerAdapter = {
  async takePhoto() {
    const { granted } = await requestCameraPermissionsAsync();
    if (!granted) {
      throw new CameraPermissionError('The camera permission is denied');
    }
    return keepImages(await launchCameraAsync({ mediaTypes: 'images' }));
  },

  // The system's photo picker needs no permission.
  async pickImages(maxCount) {
    const result = await launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: maxCount > 1,
      selectionLimit: maxCount,
      orderedSelection: true,
    });
    return keepImages(result);
  },

  async pickFile(contentTypes) {
    const { result } = await File.pickFileAsync({ mimeTypes: [...contentTypes] });
    if (result === null) {
      return [];
    }
    // Android returns a content URI that hides the name; a copy into a directory takes the display name.
    const directory = createUniqueDirectory();
    await result.copy(directory);
    return directory
      .list()
      .map(({ uri, name, size }) => ({ uri, name, size, contentType: result.type ?? '' }));
  },

  async recoverImages() {
    const result = await getPendingResultAsync();
    return result !== null && 'assets' in result ? keepImages(result) : [];
  },
};

/** Moves the picker's copies to where sign-out deletes them. */
function keepImages({ assets }: ImagePickerResult): Promise<LocalFile[]> {
  return Promise.all(
    (assets ?? []).map(async ({ uri, fileName, mimeType, fileSize }) => {
      const file = new File(uri);
      await file.move(createUniqueDirectory());
      return {
        uri: file.uri,
        name: fileName ?? file.name,
        contentType: mimeType ?? 'image/jpeg',
        size: fileSize ?? null,
      };
    }),
  );
}
