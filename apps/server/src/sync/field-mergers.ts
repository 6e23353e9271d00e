import {
  foldText,
  mergeNotes,
  mergePages,
  mergeTags,
  setlistFieldsSchema,
  songDetailsSchema,
  songItemFieldsSchema,
  songNoteFieldsSchema,
  type SongPage,
  type Versions,
} from '@setlist/protocol';
import type { z } from 'zod';

/** The operations on a field whose value consists of elements: tags, pages or lines. */
interface ElementOperations<Value> {
  mergeVersions(versions: Versions<Value>): Value;
  listElementKeys(value: Value): string[];
  omitElements(value: Value, elementKeys: ReadonlySet<string>): Value;
}

/** Its `mergeVersions` returns undefined when the merged value exceeds the field's limit. */
export type FieldMerger = ElementOperations<unknown>;

function createMerger<Value>(
  schema: z.ZodType<Value>,
  emptyValue: Value,
  operations: ElementOperations<Value>,
): FieldMerger {
  // The mutation's schema does not validate a base.
  const parseValue = (value: unknown): Value => schema.safeParse(value).data ?? emptyValue;
  return {
    mergeVersions({ base, earlier, later }) {
      const versions = { base: parseValue(base), earlier: parseValue(earlier), later: parseValue(later) };
      return schema.safeParse(operations.mergeVersions(versions)).data;
    },
    listElementKeys: (value) => operations.listElementKeys(parseValue(value)),
    omitElements: (value, elementKeys) => operations.omitElements(parseValue(value), elementKeys),
  };
}

function createListOperations<Element>(
  mergeVersions: (versions: Versions<Element[]>) => Element[],
  getKey: (element: Element) => string,
): ElementOperations<Element[]> {
  return {
    mergeVersions,
    listElementKeys: (elements) => elements.map(getKey),
    omitElements: (elements, elementKeys) => elements.filter((element) => !elementKeys.has(getKey(element))),
  };
}

const NOTE_OPERATIONS: ElementOperations<string> = {
  mergeVersions: mergeNotes,
  listElementKeys: (note) => note.split('\n').filter((line) => line !== ''),
  omitElements: (note, lines) =>
    note
      .split('\n')
      .filter((line) => !lines.has(line))
      .join('\n'),
};

const NULLABLE_NOTE_OPERATIONS: ElementOperations<string | null> = {
  mergeVersions: ({ base, earlier, later }) =>
    mergeNotes({ base: base ?? '', earlier: earlier ?? '', later: later ?? '' }) || null,
  listElementKeys: (note) => NOTE_OPERATIONS.listElementKeys(note ?? ''),
  omitElements: (note, lines) => NOTE_OPERATIONS.omitElements(note ?? '', lines) || null,
};

const TAG_OPERATIONS = createListOperations(mergeTags, foldText);
const PAGE_OPERATIONS = createListOperations<SongPage>(mergePages, (page) => page.id);

/** The fields whose concurrent edits are both kept, by name. */
export const FIELD_MERGERS: Record<string, FieldMerger> = {
  tags: createMerger(songDetailsSchema.shape.tags, [], TAG_OPERATIONS),
  pages: createMerger(songDetailsSchema.shape.pages, [], PAGE_OPERATIONS),
  text: createMerger(songNoteFieldsSchema.shape.text, '', NOTE_OPERATIONS),
  notes: createMerger(setlistFieldsSchema.shape.notes, null, NULLABLE_NOTE_OPERATIONS),
  note: createMerger(songItemFieldsSchema.shape.note, null, NULLABLE_NOTE_OPERATIONS),
};
