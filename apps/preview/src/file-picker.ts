import {
  CameraPermissionError,
  type FilePickerAdapter,
  type LocalFile,
} from '@realtor/mobile/src/adapters/file-picker.ts';

export const previewFilePicker: FilePickerAdapter = {
  async takePhoto() {
    const { state } = await navigator.permissions.query({ name: 'camera' });
    if (state === 'denied') {
      throw new CameraPermissionError('The browser has blocked the camera');
    }
    return chooseFiles({ accept: 'image/*', capture: 'environment' });
  },
  pickImages: (maxCount) => chooseFiles({ accept: 'image/*', multiple: maxCount > 1 }),
  pickFile: (contentTypes) => chooseFiles({ accept: contentTypes.join(',') }),
  recoverImages: async () => [],
};

async function chooseFiles(properties: {
  accept: string;
  capture?: string;
  multiple?: boolean;
}): Promise<LocalFile[]> {
  const input = Object.assign(document.createElement('input'), { type: 'file', hidden: true, ...properties });
  document.body.append(input);
  await new Promise((resolve) => {
    input.addEventListener('change', resolve);
    input.addEventListener('cancel', resolve);
    input.click();
  });
  input.remove();
  return [...(input.files ?? [])].map((file) => ({
    uri: URL.createObjectURL(file),
    name: file.name,
    contentType: file.type,
    size: file.size,
  }));
}
