export const artistsMessages = {};
