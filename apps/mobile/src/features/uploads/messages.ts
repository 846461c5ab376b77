const en = {};

const ru = {};

export const uploadsMessages = { en, ru };
