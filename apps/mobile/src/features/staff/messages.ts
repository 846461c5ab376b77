const en = {};

const ru = {};

export const staffMessages = { en, ru };
