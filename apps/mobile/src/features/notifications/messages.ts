const en = {
  title: 'Updates',
  bellWithUnread: 'Updates, {{unreadCount}} unread',
  unread: 'Unread',
  markAllRead: 'Mark all as read',
  unnamedClient: 'A client',
  empty: {
    title: 'No updates yet',
    message: 'Clients’ answers, colleagues’ comments and the office’s replies appear here.',
    action: 'Go to requests',
  },
  kinds: {
    listing_liked: '{{clientName}} liked a listing',
    listing_declined: '{{clientName}} turned a listing down',
    listing_noted: '{{clientName}} left a note',
    request_transferred: 'A request was transferred to you',
    request_resumed: 'A request is active again',
    request_commented: '{{actorName}} commented',
    internal_request_created: 'New request from {{actorName}}',
    internal_request_commented: '{{actorName}} commented',
    internal_request_finished: '{{actorName}} finished your request',
    application_submitted: 'New mortgage application',
    application_approved: 'Mortgage approved',
    application_rejected: 'Mortgage rejected',
  },
  from: 'from {{actorName}}',
};

const ru = {
  title: 'События',
  bellWithUnread: 'События, непрочитанных: {{unreadCount}}',
  unread: 'Не прочитано',
  markAllRead: 'Отметить всё прочитанным',
  unnamedClient: 'Клиент',
  empty: {
    title: 'Событий пока нет',
    message: 'Здесь появятся ответы клиентов, комментарии коллег и решения офиса.',
    action: 'Перейти к заявкам',
  },
  kinds: {
    listing_liked: '{{clientName}}: объект понравился',
    listing_declined: '{{clientName}}: объект не подошёл',
    listing_noted: '{{clientName}}: заметка об объекте',
    request_transferred: 'Вам передали заявку',
    request_resumed: 'Заявка снова активна',
    request_commented: '{{actorName}}: комментарий',
    internal_request_created: '{{actorName}}: новый запрос',
    internal_request_commented: '{{actorName}}: комментарий',
    internal_request_finished: '{{actorName}}: запрос выполнен',
    application_submitted: 'Новая заявка на ипотеку',
    application_approved: 'Ипотека одобрена',
    application_rejected: 'Отказ по ипотеке',
  },
  from: 'от: {{actorName}}',
};

export const notificationsMessages = { en, ru };
