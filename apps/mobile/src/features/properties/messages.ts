const en = {};

const ru = {};

export const propertiesMessages = { en, ru };
