import { assignEditTimes } from './edit-time.ts';

const RECEIVED_AT = 10_000;

/** The phone's clock is 9 seconds behind. */
function getEditTimes(mutations: object[], storedTimes: Record<string, number> = {}) {
  const inputs = mutations.map((mutation, index) => ({ id: `new${index}`, ...mutation }));
  const batch = { sentAt: 1_000, lastAcceptedId: 'accepted', mutations: inputs };
  return assignEditTimes(batch, RECEIVED_AT, new Map(Object.entries(storedTimes))).map(
    ({ editedAt }) => editedAt,
  );
}

test("an edit does not precede the phone's previous one, whose request was slower", () => {
  expect(getEditTimes([{ createdAt: 100 }, { createdAt: 900 }], { accepted: 9_500 })).toEqual([9_500, 9_900]);
});

test('an edit does not precede the documents that it was made on', () => {
  expect(getEditTimes([{ createdAt: 0, notBefore: 9_700 }])).toEqual([9_700]);
});

test('a repeated mutation keeps its first time', () => {
  expect(getEditTimes([{ createdAt: 100 }, { createdAt: 200 }], { new0: 9_600 })).toEqual([9_600, 9_600]);
});

test('a replay keeps its original time', () => {
  expect(getEditTimes([{ createdAt: 100, replay: { editedAt: 5 } }], { accepted: 9_500 })).toEqual([5]);
});

test('no edit is dated after its arrival', () => {
  expect(getEditTimes([{ createdAt: 100, notBefore: 99_999 }])).toEqual([RECEIVED_AT]);
});
