const en = {
  title: 'News',
  search: 'Search news',
  isNew: 'New',
  newCount_one: '{{count}} new',
  newCount_other: '{{count}} new',
  comments: 'Comments',
  noComments: 'No comments yet. Be the first to write one.',
  commentAdded: 'Comment added',
  removed: 'This article has been removed.',
  empty: { title: 'No news yet', message: 'Company announcements will appear here.', action: 'Check again' },
};

const ru = {
  title: 'Новости',
  search: 'Поиск по новостям',
  isNew: 'Новое',
  newCount_one: '{{count}} новая',
  newCount_few: '{{count}} новые',
  newCount_many: '{{count}} новых',
  comments: 'Комментарии',
  noComments: 'Комментариев пока нет. Напишите первый.',
  commentAdded: 'Комментарий добавлен',
  removed: 'Эту новость удалили.',
  empty: { title: 'Новостей пока нет', message: 'Здесь появятся объявления компании.', action: 'Обновить' },
};

export const newsMessages = { en, ru };
