const en = {};

const ru = {};

export const searchMessages = { en, ru };
