import { getPitchClass, normalizeKey } from '@setlist/chords';
import { LIMITS, artistFieldsSchema, foldText, songDetailsSchema } from '@setlist/protocol';

/** What a source states about a song. Every value is valid for the protocol's field schemas. */
export interface DeclaredFields {
  title?: string;
  artistName?: string;
  /** The sounding key or the key of the shapes, depending on the source's `KeyConvention`. */
  key?: string;
  /** Set when the source names both keys; `key` is then the sounding one. */
  shapeKey?: string;
  capoFret?: number;
  bpm?: number;
  durationSeconds?: number;
  timeSignature?: string;
  tags?: string[];
  referenceUrl?: string;
}

/** Returns undefined unless the whole of `value` is valid for the field. */
type ValueParser = (value: string) => DeclaredFields | undefined;

const SCHEMAS = songDetailsSchema.shape;

/** `Bb (forma dos acordes no tom de G)`, `G#m (com forma de Em)`, `Bb (shapes in G)`. */
const KEY_WITH_SHAPE_PATTERN = /^([^(]+)\([^()]*\b(?:forma|shape)[^()]* ([^\s()]+) ?\)$/i;
const ROMAN_FRETS = ['i', 'ii', 'iii', 'iv', 'v', 'vi', 'vii', 'viii', 'ix', 'x', 'xi', 'xii'];
/** The words around the number in `on the 2nd fret` and `na 2ª casa`. */
const CAPO_FILLER_PATTERN =
  /\b(?:on|at|the|in|fret|na|no|em|en|el|casa|traste)\b|(?<=\d)(?:st|nd|rd|th|a|o)\b|[ªº°.*\s]/g;
const NO_CAPO_PATTERN = /^(?:no|none|no capo|nao|sem|sem capo(?:traste)?)$/;
const BPM_PATTERN = /^(?:♩ ?= ?)?(\d{2,3}(?:[.,]\d+)?) ?(?:bpm)?$/i;
const DURATION_PATTERN = /^\d+(?::[0-5]\d){0,2}$/;

/** Returns the fret within the protocol's range that has the pitch of `fret`: -1 for 11. */
export function normalizeCapoFret(fret: number): number {
  return getPitchClass(fret - LIMITS.minCapoFret) + LIMITS.minCapoFret;
}

function parseTitle(value: string): DeclaredFields | undefined {
  const title = SCHEMAS.title.safeParse(value).data;
  return title ? { title } : undefined;
}

function parseArtist(value: string): DeclaredFields | undefined {
  const artistName = artistFieldsSchema.shape.name.safeParse(value).data;
  return artistName ? { artistName } : undefined;
}

function parseKeys(value: string): DeclaredFields | undefined {
  const [, keyText = value, shapeKeyText] = KEY_WITH_SHAPE_PATTERN.exec(value) ?? [];
  const key = normalizeKey(keyText.replace(/[[\]]/g, ''));
  if (!key) return undefined;
  if (shapeKeyText === undefined) return { key };
  const shapeKey = normalizeKey(shapeKeyText);
  return shapeKey ? { key, shapeKey } : undefined;
}

function parseCapo(value: string): DeclaredFields | undefined {
  const foldedValue = foldText(value);
  if (NO_CAPO_PATTERN.test(foldedValue)) return { capoFret: 0 };
  const fretText = foldedValue.replace(CAPO_FILLER_PATTERN, '');
  if (ROMAN_FRETS.includes(fretText))
    return { capoFret: normalizeCapoFret(ROMAN_FRETS.indexOf(fretText) + 1) };
  return /^[+-]?(?:0?\d|1[0-2])$/.test(fretText)
    ? { capoFret: normalizeCapoFret(Number(fretText)) }
    : undefined;
}

function parseBpm(value: string): DeclaredFields | undefined {
  const bpmText = BPM_PATTERN.exec(value)?.[1]?.replace(',', '.');
  const bpm = SCHEMAS.bpm.safeParse(Math.round(Number(bpmText))).data;
  return bpm ? { bpm } : undefined;
}

/** Reads seconds, `m:ss` or `h:mm:ss`. */
function parseDuration(value: string): DeclaredFields | undefined {
  if (!DURATION_PATTERN.test(value)) return undefined;
  const seconds = value.split(':').reduce((total, part) => total * 60 + Number(part), 0);
  const durationSeconds = SCHEMAS.durationSeconds.safeParse(seconds).data;
  return durationSeconds ? { durationSeconds } : undefined;
}

function parseTimeSignature(value: string): DeclaredFields | undefined {
  const timeSignature = SCHEMAS.timeSignature.safeParse(value.replaceAll(' ', '')).data;
  return timeSignature ? { timeSignature } : undefined;
}

function parseTags(value: string): DeclaredFields | undefined {
  const tags = SCHEMAS.tags.safeParse(value.split(/[,;]/).filter((tag) => tag.trim() !== '')).data;
  return tags?.length ? { tags } : undefined;
}

function parseUrl(value: string): DeclaredFields | undefined {
  const referenceUrl = SCHEMAS.referenceUrl.safeParse(value).data;
  return referenceUrl ? { referenceUrl } : undefined;
}

/** Each field's ChordPro directive name and its labels in English, Portuguese and Spanish, in folded form. */
const FIELD_NAMES: readonly [ValueParser, readonly string[]][] = [
  [parseTitle, ['title', 'song', 'song title', 'song name', 'titulo', 'musica']],
  [parseArtist, ['artist', 'band', 'artista', 'banda', 'cantor', 'cantora', 'interprete']],
  [parseKeys, ['key', 'tom', 'tonalidade', 'tono']],
  [parseCapo, ['capo', 'x_capo', 'capotraste', 'cejilla']],
  [parseBpm, ['tempo', 'bpm', 'andamento']],
  [parseDuration, ['duration', 'duracao']],
  [parseTimeSignature, ['time', 'time signature', 'meter', 'compasso']],
  [parseTags, ['tag', 'tags', 'keywords', 'topic', 'topics', 'book']],
  [parseUrl, ['x_url', 'url', 'link']],
];
const VALUE_PARSERS = new Map(
  FIELD_NAMES.flatMap(([parseValue, names]) => names.map((name) => [name, parseValue] as const)),
);

export function isFieldName(name: string): boolean {
  return VALUE_PARSERS.has(foldText(name));
}

/**
 * Returns undefined if `name` is not a field, or `value` is not valid for it.
 *
 * @example parseField('Capotraste', 'na 2ª casa') // { capoFret: 2 }
 */
export function parseField(name: string, value: string): DeclaredFields | undefined {
  const parseValue = VALUE_PARSERS.get(foldText(name));
  const trimmedValue = value.trim();
  if (trimmedValue === '' || trimmedValue.length > LIMITS.referenceUrlLength) return undefined;
  return parseValue?.(trimmedValue);
}

/** Returns the union of both, or undefined if a value of `addedFields` would be lost. Tags accumulate. */
export function mergeFields(fields: DeclaredFields, addedFields: DeclaredFields): DeclaredFields | undefined {
  const { tags: addedTags, ...addedValues } = addedFields;
  const mergedFields = { ...addedValues, ...fields };
  const addedNames = Object.keys(addedValues) as (keyof typeof addedValues)[];
  if (addedNames.some((name) => mergedFields[name] !== addedValues[name])) return undefined;
  if (!addedTags) return mergedFields;
  const tags = [...new Set([...(fields.tags ?? []), ...addedTags])];
  return tags.length <= LIMITS.tagsPerSong ? { ...mergedFields, tags } : undefined;
}

/** A song part-way through reading: the fields found so far, and the lines that did not become a field. */
export interface SourceSong {
  fields: DeclaredFields;
  lines: readonly string[];
}
