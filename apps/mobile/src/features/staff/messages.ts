const en = {
  searchPlaceholder: 'Name, department, position or phone',
  all: 'All',
  favourites: 'Favourites',
  favouriteLabel: 'Favourite: {{fullName}}',
  starred: 'Added to favourites',
  unstarred: 'Removed from favourites',
  showEveryone: 'Show everyone',
  noFavourites: { title: 'No favourites yet', message: 'Tap the star beside the colleagues you call most.' },
  contact: 'Contact',
  contactNotFound: 'This person is no longer in the directory.',
  phone: 'Phone',
  email: 'E-mail',
  department: 'Department',
  writeEmail: 'Write an e-mail',
};

const ru = {
  searchPlaceholder: 'Имя, отдел или телефон',
  all: 'Все',
  favourites: 'Избранные',
  favouriteLabel: 'В избранном: {{fullName}}',
  starred: 'Добавление в избранное',
  unstarred: 'Удаление из избранного',
  showEveryone: 'Показать всех',
  noFavourites: {
    title: 'В избранном пусто',
    message: 'Отметьте звёздочкой коллег, которым звоните чаще всего.',
  },
  contact: 'Контакт',
  contactNotFound: 'Этого человека больше нет в справочнике.',
  phone: 'Телефон',
  email: 'Эл. почта',
  department: 'Отдел',
  writeEmail: 'Написать письмо',
};

export const staffMessages = { en, ru };
