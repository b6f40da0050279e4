export const kundliSections = {};
