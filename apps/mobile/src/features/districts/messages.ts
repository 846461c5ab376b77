const en = {};

const ru = {};

export const districtsMessages = { en, ru };
