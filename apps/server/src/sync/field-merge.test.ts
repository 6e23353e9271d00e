import { MAX_REMOVAL_COUNT } from './element-removals.ts';
import { mergeChanges } from './field-merge.ts';

/** Returns the row after `edits` of the field `name` arrive in the given order. */
function applyEdits(
  name: string,
  initialValue: unknown,
  edits: { base: unknown; value: unknown; createdAt: number }[],
) {
  let row: Parameters<typeof mergeChanges>[0] = { [name]: initialValue, fieldTimes: {} };
  for (const { createdAt, ...change } of edits) {
    const { changes, fieldTimes } = mergeChanges(row, { changes: { [name]: change }, createdAt });
    row = { [name]: changes[name]?.value, fieldTimes };
  }
  return row;
}

const PAGE = {
  id: '0f8fad5b-d9cb-469f-a165-70867728950e',
  hash: 'a'.repeat(64),
  byteCount: 1,
  width: 1,
  height: 1,
  rotation: 0,
};

describe.each([
  ['tags', [], ['Rock']],
  ['pages', [], [PAGE]],
  ['text', '', 'Capo 2'],
  ['notes', null, 'Capo 2'],
  ['note', null, 'Capo 2'],
])('an element of %s', (name, emptyValue, filledValue) => {
  const addition = { base: emptyValue, value: filledValue };
  const removal = { base: filledValue, value: emptyValue, createdAt: 2 };

  test('stays removed when its earlier addition arrives last', () => {
    expect(applyEdits(name, emptyValue, [removal, { ...addition, createdAt: 1 }])[name]).toEqual(emptyValue);
  });

  test('returns when it is added after its removal', () => {
    expect(applyEdits(name, filledValue, [removal, { ...addition, createdAt: 3 }])[name]).toEqual(
      filledValue,
    );
  });
});

test('a row keeps a bounded number of removals beside the time of its field', () => {
  const base = Array.from({ length: MAX_REMOVAL_COUNT + 1 }, (_, index) => index).join('\n');

  const { fieldTimes } = applyEdits('text', base, [{ base, value: '', createdAt: 1 }]);

  expect(Object.keys(fieldTimes)).toHaveLength(MAX_REMOVAL_COUNT + 1);
  expect(fieldTimes.text).toBe(1);
});
