const en = {};

const ru = {};

export const notificationsMessages = { en, ru };
