const en = {
  title: 'Feedback',
  introduction: 'The team that makes this app reads every message and can answer you by e-mail.',
  category: 'What is it about?',
  categories: { problem: 'A problem', idea: 'An idea', other: 'Something else' },
  text: 'Message',
  placeholders: {
    problem: 'What did you do, and what went wrong?',
    idea: 'What would make your work easier?',
    other: 'What would you like to tell us?',
  },
  attachment: 'Sent with your name and the app version: {{appVersion}}',
  send: 'Send feedback',
  sent: 'Thank you! Feedback sent',
};

const ru = {
  title: 'Обратная связь',
  introduction: 'Команда приложения читает каждое сообщение и может ответить вам по почте.',
  category: 'О чём сообщение?',
  categories: { problem: 'Проблема', idea: 'Идея', other: 'Другое' },
  text: 'Сообщение',
  placeholders: {
    problem: 'Что вы делали и что пошло не так?',
    idea: 'Что упростило бы вашу работу?',
    other: 'О чём вы хотите рассказать?',
  },
  attachment: 'Приложим ваше имя и версию приложения: {{appVersion}}',
  send: 'Отправить',
  sent: 'Спасибо! Сообщение отправлено',
};

export const feedbackMessages = { en, ru };
