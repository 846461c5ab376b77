const en = {
  title: 'Rating',
  yourScore: 'Your score',
  lights: { red: 'Red', yellow: 'Yellow', green: 'Green' },
  lightLabel: '{{light}} light',
  trafficLightLabel: '{{light}} traffic light',
  scoreLabel: 'Score {{score}}, {{light}} light',
  monthLabel: '{{month}}: {{score}}',
  pointsToYellow_one: '{{count}} point to yellow',
  pointsToYellow_other: '{{count}} points to yellow',
  pointsToGreen_one: '{{count}} point to green',
  pointsToGreen_other: '{{count}} points to green',
  topLight: 'Keep it at {{score}} or more',
  notRated: {
    title: 'Not rated yet',
    message:
      'Your score appears here once the month’s results are in. Yellow starts at {{yellow}} points, green at {{green}}.',
    month: 'not rated',
  },
  specialists: 'Specialists',
  nobodyRated: 'No one has been rated yet.',
  sort: {
    title: 'Sort specialists',
    chips: { highestScore: 'Score', lowestScore: 'Lowest', name: 'Name' },
    options: { highestScore: 'Highest score first', lowestScore: 'Lowest score first', name: 'By name' },
  },
};

const ru = {
  title: 'Рейтинг',
  yourScore: 'Ваш балл',
  lights: { red: 'Красный', yellow: 'Жёлтый', green: 'Зелёный' },
  lightLabel: '{{light}} свет',
  trafficLightLabel: '{{light}} сигнал светофора',
  scoreLabel: 'Балл {{score}}, {{light}} свет',
  monthLabel: '{{month}}: {{score}}',
  pointsToYellow_one: '{{count}} балл до жёлтого',
  pointsToYellow_few: '{{count}} балла до жёлтого',
  pointsToYellow_many: '{{count}} баллов до жёлтого',
  pointsToGreen_one: '{{count}} балл до зелёного',
  pointsToGreen_few: '{{count}} балла до зелёного',
  pointsToGreen_many: '{{count}} баллов до зелёного',
  topLight: 'Держите не ниже {{score}}',
  notRated: {
    title: 'Оценки пока нет',
    message:
      'Балл появится, когда подведут итоги месяца. Жёлтый свет — от\u00a0{{yellow}} баллов, зелёный — от\u00a0{{green}}.',
    month: 'без оценки',
  },
  specialists: 'Специалисты',
  nobodyRated: 'Оценок пока ни у кого нет.',
  sort: {
    title: 'Сортировка',
    chips: { highestScore: 'Балл', lowestScore: 'С конца', name: 'Имя' },
    options: { highestScore: 'Сначала высокий балл', lowestScore: 'Сначала низкий балл', name: 'По имени' },
  },
};

export const ratingsMessages = { en, ru };
