import type { editorMessages as englishMessages } from '../en/editor.ts';

export const editorMessages: typeof englishMessages = {};
