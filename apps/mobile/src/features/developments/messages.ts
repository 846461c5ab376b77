const en = {};

const ru = {};

export const developmentsMessages = { en, ru };
