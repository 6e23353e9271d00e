// What Node and Chromium have and Hermes lacks or gets wrong, as options of ESLint's `no-restricted-*` rules.

const MISSING_MESSAGE = 'Hermes does not implement it.';
const NEGATED_PROPERTY_MESSAGE =
  'In a character class, Hermes matches every character with \\P{…}. Use [^\\p{…}] or a lookahead.';

const MISSING_GLOBALS = [
  'Atomics',
  'Buffer',
  'crypto',
  'DisposableStack',
  'Float16Array',
  'SharedArrayBuffer',
  'Temporal',
  'WebAssembly',
];
const MISSING_METHODS = ['getOrInsert', 'getOrInsertComputed', 'toBase64', 'toHex', 'toSorted'];
const MISSING_STATIC_MEMBERS = {
  Array: ['fromAsync'],
  // Intl.PluralRules has a polyfill in LocaleProvider.tsx.
  Intl: [
    'DisplayNames',
    'DurationFormat',
    'ListFormat',
    'Locale',
    'RelativeTimeFormat',
    'Segmenter',
    'supportedValuesOf',
  ],
  RegExp: ['escape'],
  Symbol: ['asyncDispose', 'dispose'],
  Uint8Array: ['fromBase64', 'fromHex'],
};

export const HERMES_RESTRICTED_GLOBALS = MISSING_GLOBALS.map((name) => ({ name, message: MISSING_MESSAGE }));

export const HERMES_RESTRICTED_PROPERTIES = [
  ...MISSING_METHODS.map((property) => ({ property, message: MISSING_MESSAGE })),
  ...Object.entries(MISSING_STATIC_MEMBERS).flatMap(([object, properties]) =>
    properties.map((property) => ({ object, property, message: MISSING_MESSAGE })),
  ),
];

export const HERMES_RESTRICTED_SYNTAX = [
  {
    selector: 'Literal[regex.flags=/v/], [callee.name="RegExp"][arguments.1.value=/v/]',
    message: `Regular expression flag v: ${MISSING_MESSAGE}`,
  },
  {
    selector: String.raw`Literal[regex.pattern=/^(\\.|[^\\])*\[(\\.|[^\]\\])*\\P\{/]`,
    message: NEGATED_PROPERTY_MESSAGE,
  },
  // A string may be interpolated into a character class elsewhere, so it may not hold \P{…} at all.
  {
    selector: String.raw`Literal[value=type(string)][value=/\\P\{/], TemplateElement[value.raw=/\\P\{/]`,
    message: NEGATED_PROPERTY_MESSAGE,
  },
  { selector: 'VariableDeclaration[kind=/using/]', message: `Declaration "using": ${MISSING_MESSAGE}` },
];
