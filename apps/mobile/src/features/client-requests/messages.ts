const en = {};

const ru = {};

export const clientRequestsMessages = { en, ru };
