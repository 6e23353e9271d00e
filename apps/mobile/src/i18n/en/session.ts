export const sessionMessages = {};
