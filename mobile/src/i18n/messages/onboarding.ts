export const en = {};

export const vi: typeof en = {};
