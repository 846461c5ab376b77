import { MAX_REACTION_NOTE_LENGTH } from '@realtor/domain/selections/selection';

const en = {
  yourAgent: 'Your agent',
  call: 'Call',
  write: 'Write',
  defaultMessage: 'Mark the ones you would like to see, and I will arrange the showings.',
  statuses: { reserved: 'Reserved', sold: 'Sold', let: 'Let', archived: 'No longer listed' },
  mail: {
    open: 'See all photos and reply',
    openListing: 'Photos and details',
    replyHint: 'Reply to this e-mail to write to your agent.',
  },
  page: {
    photos: 'Photos',
    photo: 'Photo',
    plan: 'Floor plan',
    noPhotos: 'No photos yet',
    like: 'Like',
    liked: 'Liked',
    decline: 'Not for me',
    details: 'Details',
    detailsAndPlan: 'Details and floor plan',
    addNote: 'Add a note',
    editNote: 'Edit note',
    closeNote: 'Close',
    noteLabel: 'Your note to the agent',
    notePlaceholder: 'A question, or a time that suits you',
    sendNote: 'Send note',
    unavailable: 'This one is off the market. Your agent can find something similar.',
    district: 'District',
    development: 'Development',
    completion: 'Completion',
    listingNumber: 'Listing number',
    footerTitle: 'Want to see one in person?',
    footerText: 'Your agent sees your likes and notes right away.',
    currentPrices: 'Prices and availability on this page are current.',
  },
  reactionErrors: {
    too_long: `The note was not sent: it can be up to ${MAX_REACTION_NOTE_LENGTH} characters long.`,
    invalid_character: 'The note was not sent: it has a character that cannot be saved. Please retype it.',
    rate_limited: 'That was not saved: too many changes at once. Please try again in a minute.',
  },
  notices: {
    revoked: {
      title: 'This link is no longer active',
      text: 'Your agent has closed this selection. Ask them for a fresh one.',
    },
    unknown: {
      title: 'We can’t find this selection',
      text: 'Check that the whole link was copied, or ask your agent to send it again.',
    },
    failed: {
      title: 'That didn’t work',
      text: 'Go back and try again in a minute.',
    },
  },
};

const ru: typeof en = {
  yourAgent: 'Ваш агент',
  call: 'Позвонить',
  write: 'Написать',
  defaultMessage: 'Отметьте, что хотите посмотреть, и я договорюсь о показах.',
  statuses: { reserved: 'Бронь', sold: 'Продано', let: 'Сдано', archived: 'Снято с публикации' },
  mail: {
    open: 'Посмотреть фото и ответить',
    openListing: 'Фото и подробности',
    replyHint: 'Ответьте на это письмо, чтобы написать агенту.',
  },
  page: {
    photos: 'Фотографии',
    photo: 'Фото',
    plan: 'Планировка',
    noPhotos: 'Фотографий пока нет',
    like: 'Нравится',
    liked: 'Нравится',
    decline: 'Не подходит',
    details: 'Подробнее',
    detailsAndPlan: 'Описание и план',
    addNote: 'Заметка',
    editNote: 'Изменить',
    closeNote: 'Свернуть',
    noteLabel: 'Ваша заметка агенту',
    notePlaceholder: 'Вопрос или удобное время для просмотра',
    sendNote: 'Отправить заметку',
    unavailable: 'Это предложение больше не актуально. Агент подберёт похожее.',
    district: 'Район',
    development: 'Жилой комплекс',
    completion: 'Срок сдачи',
    listingNumber: 'Номер объекта',
    footerTitle: 'Хотите посмотреть вживую?',
    footerText: 'Агент сразу видит ваши отметки и заметки.',
    currentPrices: 'Цены и статусы на этой странице актуальны.',
  },
  reactionErrors: {
    too_long: `Заметка не отправлена: в ней может быть до ${MAX_REACTION_NOTE_LENGTH} символов.`,
    invalid_character: 'Заметка не отправлена: в ней есть недопустимый символ. Наберите её заново.',
    rate_limited: 'Не сохранилось: слишком много изменений подряд. Повторите через минуту.',
  },
  notices: {
    revoked: {
      title: 'Ссылка больше не действует',
      text: 'Агент закрыл эту подборку. Попросите прислать новую.',
    },
    unknown: {
      title: 'Подборка не найдена',
      text: 'Проверьте, что ссылка скопирована целиком, или попросите агента прислать её ещё раз.',
    },
    failed: {
      title: 'Не получилось',
      text: 'Вернитесь назад и повторите через минуту.',
    },
  },
};

/** The text of the client's page and e-mail. */
export const CLIENT_MESSAGES = { en, ru };
