export const csvImport = {};
