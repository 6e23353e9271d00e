import type { EditableRow } from './types.ts';

export const CHUNK_ROW_COUNT = 32;

/** Returns the source of the rows of the chunk at `chunkIndex`. */
export function joinChunk(rows: readonly EditableRow[], chunkIndex: number): string {
  return rows
    .slice(chunkIndex * CHUNK_ROW_COUNT, (chunkIndex + 1) * CHUNK_ROW_COUNT)
    .map(({ source }) => source)
    .join('\n');
}
