export const repertoireMessages = {};
