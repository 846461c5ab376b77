const en = {};

const ru = {};

export const syncMessages = { en, ru };
