const en = {
  title: 'Updates',
  bellWithUnread: 'Updates, {{unreadCount}} unread',
  unread: 'Unread',
  neverDownloaded: 'Updates appear after the first connection.',
  markAllRead: 'Mark all as read',
  unnamedClient: 'A client',
  unnamedColleague: 'A colleague',
  empty: {
    title: 'No updates yet',
    message: 'Clients’ answers, colleagues’ comments and the office’s replies appear here.',
    action: 'Go to requests',
  },
  kinds: {
    listing_liked: { title: '{{clientName}} liked a listing', detail: '{{subject}}' },
    listing_declined: { title: '{{clientName}} declined a listing', detail: '{{subject}}' },
    listing_noted: { title: '{{clientName}} left a note', detail: '{{subject}}' },
    request_transferred: {
      title: 'A request was transferred to you',
      detail: '{{clientName}}, from {{actorName}}',
    },
    request_resumed: { title: 'A request is active again', detail: '{{clientName}}' },
    request_commented: { title: '{{actorName}} commented', detail: 'About {{clientName}}' },
    internal_request_created: { title: 'New request from {{actorName}}', detail: '{{subject}}' },
    internal_request_commented: { title: '{{actorName}} commented', detail: '{{subject}}' },
    internal_request_finished: { title: '{{actorName}} finished your request', detail: '{{subject}}' },
    application_submitted: { title: 'New mortgage application', detail: '{{actorName}}\n{{subject}}' },
    application_approved: { title: 'Mortgage approved', detail: '{{clientName}}\n{{subject}}' },
    application_rejected: { title: 'Mortgage rejected', detail: '{{clientName}}\n{{subject}}' },
  },
  quote: '“{{excerpt}}”',
};

const ru = {
  title: 'События',
  bellWithUnread: 'События, непрочитанных: {{unreadCount}}',
  unread: 'Не прочитано',
  neverDownloaded: 'События появятся после первого подключения.',
  markAllRead: 'Отметить всё прочитанным',
  unnamedClient: 'Клиент',
  unnamedColleague: 'Коллега',
  empty: {
    title: 'Событий пока нет',
    message: 'Здесь появятся ответы клиентов, комментарии коллег и решения офиса.',
    action: 'Перейти к заявкам',
  },
  kinds: {
    listing_liked: { title: '{{clientName}}: объект понравился', detail: '{{subject}}' },
    listing_declined: { title: '{{clientName}}: объект не подошёл', detail: '{{subject}}' },
    listing_noted: { title: '{{clientName}}: заметка об объекте', detail: '{{subject}}' },
    request_transferred: { title: 'Вам передали заявку', detail: '{{clientName}} (передаёт {{actorName}})' },
    request_resumed: { title: 'Заявка снова активна', detail: '{{clientName}}' },
    request_commented: { title: '{{actorName}}: комментарий', detail: 'Клиент: {{clientName}}' },
    internal_request_created: { title: '{{actorName}}: новая заявка', detail: '{{subject}}' },
    internal_request_commented: { title: '{{actorName}}: комментарий', detail: '{{subject}}' },
    internal_request_finished: { title: '{{actorName}}: заявка выполнена', detail: '{{subject}}' },
    application_submitted: { title: 'Новая заявка на ипотеку', detail: '{{actorName}}\n{{subject}}' },
    application_approved: { title: 'Ипотека одобрена', detail: '{{clientName}}\n{{subject}}' },
    application_rejected: { title: 'Отказ по ипотеке', detail: '{{clientName}}\n{{subject}}' },
  },
  quote: '«{{excerpt}}»',
};

export const notificationsMessages = { en, ru };
