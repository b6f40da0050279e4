export const kundli = {};
