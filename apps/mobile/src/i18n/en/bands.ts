export const bandsMessages = {};
