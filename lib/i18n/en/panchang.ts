export const panchang = {};
