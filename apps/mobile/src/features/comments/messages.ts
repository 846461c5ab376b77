const en = {
  placeholder: 'Add a comment',
  send: 'Send comment',
  count_one: '{{count}} comment',
  count_other: '{{count}} comments',
  unsent: 'Your comment was not sent',
  storageFailed: 'Your unsent comment could not be saved on this phone',
  tooLong_one: 'The comment is {{count}} character too long',
  tooLong_other: 'The comment is {{count}} characters too long',
};

const ru = {
  placeholder: 'Добавить комментарий',
  send: 'Отправить комментарий',
  count_one: '{{count}} комментарий',
  count_few: '{{count}} комментария',
  count_many: '{{count}} комментариев',
  unsent: 'Ваш комментарий не отправлен',
  storageFailed: 'Не удалось сохранить черновик комментария на телефоне',
  tooLong_one: 'Сократите комментарий на {{count}} символ',
  tooLong_few: 'Сократите комментарий на {{count}} символа',
  tooLong_many: 'Сократите комментарий на {{count}} символов',
};

export const commentsMessages = { en, ru };
