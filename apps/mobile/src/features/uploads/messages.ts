import { MAX_IMAGE_MEGAPIXELS } from '@realtor/domain/media/image';
import { MAX_UPLOAD_MEGABYTES } from '@realtor/domain/uploads/upload';

const en = {
  sources: { files: 'Choose a file', camera: 'Take a photo', library: 'Choose from library' },
  documentLimits: `PDF, JPEG or PNG, up to ${MAX_UPLOAD_MEGABYTES} MB`,
  needsConnection: 'Uploading needs a connection. What you add now is kept, so you can retry later.',
  tooManyPicked: 'Limit reached: added {{addedCount}} of the {{pickedCount}} that you chose',
  pickFailed: 'Couldn’t get that from your phone. Try again.',
  cameraDenied: {
    title: 'Camera access is off',
    message: 'Allow the camera in Settings to take photos, or choose them from your library.',
    openSettings: 'Open Settings',
  },
  uploading: 'Uploading',
  waiting: 'Waiting',
  failed: 'Upload failed',
  retry: 'Retry',
  remove: 'Remove',
  removeNamed: 'Remove {{name}}',
  errors: {
    unsupported_file_type: 'This isn’t a PDF, JPEG or PNG file.',
    file_too_large: `This file is larger than ${MAX_UPLOAD_MEGABYTES} MB.`,
    empty_file: 'This file is empty.',
    invalid_image: 'This image is damaged or in a format that can’t be read.',
    too_many_pixels: `This image has more than ${MAX_IMAGE_MEGAPIXELS} megapixels.`,
    file_missing: 'The file is no longer on this phone. Choose it again.',
    upload_interrupted: 'The upload was interrupted.',
    upload_not_found: 'The upload has expired. Send the file again.',
    upload_failed: 'The upload didn’t go through.',
  },
};

const ru = {
  sources: { files: 'Выбрать файл', camera: 'Сделать фото', library: 'Выбрать из галереи' },
  documentLimits: `PDF, JPEG или PNG, до ${MAX_UPLOAD_MEGABYTES} МБ`,
  needsConnection: 'Для загрузки нужна связь. Выбранное сохранится, и вы сможете повторить позже.',
  tooManyPicked: 'Достигнут лимит: добавлено {{addedCount}} из {{pickedCount}} выбранных',
  pickFailed: 'Не удалось получить файл с телефона. Повторите.',
  cameraDenied: {
    title: 'Нет доступа к камере',
    message: 'Разрешите доступ в настройках, чтобы снимать, или выберите фото из галереи.',
    openSettings: 'Настройки',
  },
  uploading: 'Загружается',
  waiting: 'В очереди',
  failed: 'Не загружено',
  retry: 'Повторить',
  remove: 'Убрать',
  removeNamed: 'Убрать {{name}}',
  errors: {
    unsupported_file_type: 'Это не PDF, JPEG или PNG.',
    file_too_large: `Файл больше ${MAX_UPLOAD_MEGABYTES} МБ.`,
    empty_file: 'Файл пустой.',
    invalid_image: 'Изображение повреждено или его формат не читается.',
    too_many_pixels: `В изображении больше ${MAX_IMAGE_MEGAPIXELS} мегапикселей.`,
    file_missing: 'Файла больше нет на телефоне. Выберите его заново.',
    upload_interrupted: 'Загрузка прервалась.',
    upload_not_found: 'Срок загрузки истёк. Отправьте файл заново.',
    upload_failed: 'Загрузить не удалось.',
  },
};

export const uploadsMessages = { en, ru };
