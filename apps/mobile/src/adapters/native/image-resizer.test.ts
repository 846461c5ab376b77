import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { nativeImageResizer } from './image-resizer.ts';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate() {} },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));
jest.mock('expo-crypto', () => ({ randomUUID: () => 'unique' }));

const options = { maxSidePx: 2048, contentType: 'image/jpeg', quality: 0.8 };

function mockManipulator(saveAsync) {
  const image = { saveAsync, release: jest.fn() };
  const context = { renderAsync: async () => image, release: jest.fn() };
  const manipulate = jest.spyOn(ImageManipulator, 'manipulate').mockReturnValue(context);
  return { image, context, manipulate };
}

test('bounds both sides while decoding and saves a compressed JPEG', async () => {
  const savedFile = new File(Paths.cache, 'saved.jpg');
  savedFile.create();
  const { image, manipulate } = mockManipulator(jest.fn(async () => ({ uri: savedFile.uri })));

  const uri = await nativeImageResizer.resizeImage('file:///photo.heic', options);

  expect(manipulate).toHaveBeenCalledWith('file:///photo.heic', {
    maxWidth: 2048,
    maxHeight: 2048,
  });
  expect(image.saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.8 });
  expect(new File(uri).exists).toBe(true);
});

test('releases the native image when saving fails', async () => {
  const { image, context } = mockManipulator(() => Promise.reject(new Error('No space left')));

  await expect(nativeImageResizer.resizeImage('file:///photo.jpg', options)).rejects.toThrow('No space left');

  expect(context.release).toHaveBeenCalled();
  expect(image.release).toHaveBeenCalled();
});
