export const overuse = {};
