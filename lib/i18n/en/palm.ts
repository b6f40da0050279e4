export const palm = {};
