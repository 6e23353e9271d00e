import type { diagramsMessages as englishMessages } from '../en/diagrams.ts';

export const diagramsMessages: typeof englishMessages = {};
