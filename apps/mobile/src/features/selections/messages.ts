const en = {};

const ru = {};

export const selectionsMessages = { en, ru };
