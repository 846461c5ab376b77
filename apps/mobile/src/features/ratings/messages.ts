const en = {};

const ru = {};

export const ratingsMessages = { en, ru };
