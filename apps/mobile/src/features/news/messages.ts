const en = {};

const ru = {};

export const newsMessages = { en, ru };
