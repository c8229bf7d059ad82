export const deleteData = {};
