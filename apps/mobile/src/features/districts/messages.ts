const en = {
  title: 'Districts',
  anyDistrict: 'Any district',
  search: 'District name',
  done: 'Done · {{selectedCount}}',
  limit: 'Choose up to {{maxCount}} districts',
  empty: { title: 'No districts yet', message: 'They appear when the agency adds or imports them.' },
};

const ru = {
  title: 'Районы',
  anyDistrict: 'Любой район',
  search: 'Название района',
  done: 'Готово · {{selectedCount}}',
  limit: 'Можно выбрать до {{maxCount}} районов',
  empty: { title: 'Районов пока нет', message: 'Они появятся, когда агентство добавит или импортирует их.' },
};

export const districtsMessages = { en, ru };
