export const shield = {};
