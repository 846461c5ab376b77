const en = {};

const ru = {};

export const documentsMessages = { en, ru };
