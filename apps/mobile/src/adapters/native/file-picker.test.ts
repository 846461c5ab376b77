import { File, Paths } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';
import { CameraPermissionError } from '../file-picker.ts';
import { nativeFilePicker } from './file-picker.ts';

jest.mock('expo-image-picker');
jest.mock('expo-crypto', () => ({ randomUUID: () => Math.random().toString(36).slice(2) }));

function createCachedFile(name) {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.writeSync('content');
  return file;
}

test('does not launch the camera without its permission', async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

  await expect(nativeFilePicker.takePhoto()).rejects.toThrow(CameraPermissionError);
  expect(ImagePicker.launchCameraAsync).not.toHaveBeenCalled();
});

test('limits the library selection to maxCount', async () => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await nativeFilePicker.pickImages(3)).toEqual([]);
  expect(ImagePicker.launchImageLibraryAsync).toHaveBeenCalledWith(
    expect.objectContaining({ allowsMultipleSelection: true, selectionLimit: 3 }),
  );
});

test('moves a recovered image into the directory that sign-out deletes', async () => {
  const asset = { uri: createCachedFile('1.heic').uri, fileName: 'IMG_1.HEIC', mimeType: 'image/heic' };
  ImagePicker.getPendingResultAsync.mockResolvedValue({ canceled: false, assets: [asset] });

  expect(await nativeFilePicker.recoverImages()).toEqual([
    {
      uri: expect.stringContaining('/user-files/'),
      name: 'IMG_1.HEIC',
      contentType: 'image/heic',
      size: null,
    },
  ]);
});

test('returns a picked file under its own name', async () => {
  jest
    .spyOn(File, 'pickFileAsync')
    .mockResolvedValue({ canceled: false, result: createCachedFile('Договор №5.pdf') });

  expect(await nativeFilePicker.pickFile(['application/pdf'])).toMatchObject([
    { name: 'Договор №5.pdf', size: 7 },
  ]);
});
