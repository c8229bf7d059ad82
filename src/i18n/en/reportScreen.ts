export const reportScreen = {};
