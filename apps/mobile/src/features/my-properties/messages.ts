const en = {};

const ru = {};

export const myPropertiesMessages = { en, ru };
