const en = {};

const ru = {};

export const internalRequestsMessages = { en, ru };
