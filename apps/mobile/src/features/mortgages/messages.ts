const en = {};

const ru = {};

export const mortgagesMessages = { en, ru };
