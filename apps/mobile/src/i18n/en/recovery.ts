export const recoveryMessages = {};
