const en = {};

const ru = {};

export const callerIdMessages = { en, ru };
