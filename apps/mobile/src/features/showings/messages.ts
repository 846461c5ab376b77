const en = {};

const ru = {};

export const showingsMessages = { en, ru };
