export const diagramsMessages = {};
