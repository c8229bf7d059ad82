export const dataExport = {};
