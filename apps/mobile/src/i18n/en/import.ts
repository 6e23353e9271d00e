export const importMessages = {};
