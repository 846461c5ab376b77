const en = {};

const ru = {};

export const feedbackMessages = { en, ru };
