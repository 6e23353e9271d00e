export const editorMessages = {};
