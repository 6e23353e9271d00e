export const setlistsMessages = {};
