export const muhurat = {};
