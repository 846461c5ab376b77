const en = {};

const ru = {};

export const commentsMessages = { en, ru };
