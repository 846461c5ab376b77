const en = {
  title: 'Sync',
  lastSynced: 'Last synced: {{time}}',
  syncNow: 'Sync now',
  signIn: 'Sign in',
  retry: 'Retry',
  delivered: 'Change saved',
  blocked: 'This will be sent once the new request or showing above is saved.',
  pendingCount_one: '{{count}} change waiting',
  pendingCount_other: '{{count}} changes waiting',
  failedCount_one: '{{count}} change wasn’t saved',
  failedCount_other: '{{count}} changes weren’t saved',
  banner: { offline: 'Offline', error: 'Can’t sync right now', readOnly: 'Read-only mode' },
  notice: {
    offline: 'You’re offline. Changes are kept on this phone and sent when you have a signal.',
    error: 'Can’t sync right now. Changes are kept on this phone, and the app keeps trying.',
    readOnly: 'These changes are kept on this phone and sent after you sign in.',
  },
  empty: {
    online: {
      title: 'Everything is synced',
      message: 'Changes that you make with no signal wait here until they are sent.',
    },
    offline: {
      title: 'You’re offline',
      message: 'Nothing is waiting to be sent. Requests, showings and the directory still work.',
    },
    error: {
      title: 'Can’t sync right now',
      message: 'Nothing of yours is waiting, but recent updates may be missing. The app keeps trying.',
    },
    readOnly: {
      title: 'Read-only',
      message: 'You can read what is saved on this phone. Sign in to make changes and get updates.',
    },
  },
  sections: {
    failed: 'Needs your attention',
    pending: 'Waiting to be sent',
    conflicts: 'Edited on two devices',
  },
  failure: {
    notFound: 'This was handed to a colleague or removed before your change arrived.',
    other: 'The server couldn’t save this change.',
  },
  discard: {
    action: 'Discard',
    title: 'Discard this change?',
    message: 'It will be deleted from this phone and never sent.',
  },
  conflict: {
    mark: 'Conflict',
    toastTitle: '“{{title}}” was also edited on another device',
    toastMessage: 'The later edit was kept. See More › Sync.',
    outcome: {
      incoming: 'Your edit on this phone was later, so it was kept.',
      stored: 'The edit on the other device was later, so it was kept.',
      mixed: 'The later edit of each field was kept.',
    },
    replacedText: 'It replaced this:',
    dismiss: 'Dismiss',
  },
};

const ru = {
  title: 'Синхронизация',
  lastSynced: 'Обновлено: {{time}}',
  syncNow: 'Синхронизировать',
  signIn: 'Войти',
  retry: 'Повторить',
  delivered: 'Изменение сохранено',
  blocked: 'Отправится, когда сохранится новая заявка или показ выше.',
  pendingCount_one: '{{count}} в очереди',
  pendingCount_few: '{{count}} в очереди',
  pendingCount_many: '{{count}} в очереди',
  failedCount_one: '{{count}} изменение не сохранено',
  failedCount_few: '{{count}} изменения не сохранены',
  failedCount_many: '{{count}} изменений не сохранены',
  banner: { offline: 'Нет сети', error: 'Сбой синхронизации', readOnly: 'Только просмотр' },
  notice: {
    offline: 'Нет сети. Изменения хранятся на телефоне и отправятся, когда появится связь.',
    error: 'Сбой синхронизации. Изменения хранятся на телефоне, приложение повторит отправку.',
    readOnly: 'Эти изменения хранятся на телефоне и отправятся после входа.',
  },
  empty: {
    online: { title: 'Всё отправлено', message: 'Изменения, сделанные без связи, ждут отправки здесь.' },
    offline: {
      title: 'Нет сети',
      message: 'Очередь пуста. Заявки, показы и справочник работают и без связи.',
    },
    error: {
      title: 'Сбой синхронизации',
      message: 'Очередь пуста, но свежие данные могли не загрузиться. Приложение повторит попытку.',
    },
    readOnly: {
      title: 'Только просмотр',
      message: 'Доступны данные, сохранённые на телефоне. Войдите, чтобы менять и обновлять их.',
    },
  },
  sections: {
    failed: 'Требуют внимания',
    pending: 'Ждут отправки',
    conflicts: 'Изменено на двух устройствах',
  },
  failure: {
    notFound: 'Запись передали коллеге или удалили раньше, чем дошло ваше изменение.',
    other: 'Сервер не смог сохранить это изменение.',
  },
  discard: {
    action: 'Удалить',
    title: 'Удалить изменение?',
    message: 'Оно исчезнет с телефона и не будет отправлено.',
  },
  conflict: {
    mark: 'Конфликт',
    toastTitle: 'Запись «{{title}}» изменили и на другом устройстве',
    toastMessage: 'Сохранена более поздняя правка. См. «Ещё › Синхронизация».',
    outcome: {
      incoming: 'Правка на этом телефоне была позже, поэтому сохранена она.',
      stored: 'Правка на другом устройстве была позже, поэтому сохранена она.',
      mixed: 'В каждом поле сохранена более поздняя правка.',
    },
    replacedText: 'Она заменила это:',
    dismiss: 'Скрыть',
  },
};

export const syncMessages = { en, ru };
