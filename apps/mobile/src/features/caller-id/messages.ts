const en = {
  title: 'Caller ID',
  staff: 'Identify colleagues',
  staffHint: 'Name and department on incoming calls',
  clients: 'Identify my clients',
  clientsHint: 'From your open requests',
  enabled: 'Caller ID is working on this phone',
  disabled: 'One more step on this phone',
  unavailable: 'Caller ID needs Android 10 or later and a phone that can make calls.',
  failed: 'The phone didn’t accept the list of numbers. Restart the app to try again.',
  activationFailed: 'Couldn’t open it. Follow the steps in the phone’s settings.',
  ios: {
    step1: 'Open Settings, then Apps, then Phone. Before iOS 18, Phone is on the first page.',
    step2: 'Tap Call Blocking & Identification.',
    step3: 'Turn on Realtor.',
    action: 'Open Settings',
  },
  android: {
    step1: 'Tap Allow caller ID below, and allow notifications: the name appears in one.',
    step2: 'Choose Realtor as the caller ID and spam app. It replaces any other such app.',
    step3: 'If nothing opens, choose it in Settings, under Apps, then Default apps.',
    action: 'Allow caller ID',
  },
};

const ru = {
  title: 'Определитель номера',
  staff: 'Определять коллег',
  staffHint: 'Имя и отдел при входящем звонке',
  clients: 'Определять моих клиентов',
  clientsHint: 'Из ваших открытых заявок',
  enabled: 'Определитель работает на этом телефоне',
  disabled: 'Остался один шаг',
  unavailable: 'Определителю нужен Android 10 или новее и телефон с функцией звонков.',
  failed: 'Телефон не принял список номеров. Перезапустите приложение, чтобы повторить.',
  activationFailed: 'Не удалось открыть. Выполните шаги в настройках телефона.',
  ios: {
    step1: 'Откройте «Настройки», «Приложения», «Телефон». До iOS 18 «Телефон» на первой странице.',
    step2: 'Нажмите «Блокировка и идентификация вызова».',
    step3: 'Включите Realtor.',
    action: 'Открыть настройки',
  },
  android: {
    step1: 'Нажмите «Разрешить определитель» и разрешите уведомления: имя появится в уведомлении.',
    step2: 'Выберите Realtor как приложение для АОН и защиты от спама. Оно заменит прежнее.',
    step3: 'Если ничего не открылось, выберите его в настройках: «Приложения», «По умолчанию».',
    action: 'Разрешить определитель',
  },
};

export const callerIdMessages = { en, ru };
