import { getSyncNotice } from './sync-notice.ts';

function buildDownload(totalCount: number) {
  return { failure: null, download: { downloadedCount: 0, totalCount } };
}

test('a single edit that is being sent has no notice', () => {
  expect(getSyncNotice({ failure: null, download: null }, 1)).toBeNull();
});

test('a small download has no notice', () => {
  expect(getSyncNotice(buildDownload(2), 0)).toBeNull();
});

test('a large download has a notice', () => {
  expect(getSyncNotice(buildDownload(500), 0)).toBe('downloading');
});

test('a large outbox has a notice', () => {
  expect(getSyncNotice({ failure: null, download: null }, 500)).toBe('sending');
});

test('a failure takes precedence over a large outbox', () => {
  expect(getSyncNotice({ failure: 'unauthorized', download: null }, 500)).toBe('unauthorized');
});

test('a deferred edit has a notice, although the server answers', () => {
  expect(getSyncNotice({ failure: null, download: null, hasDeferredMutations: true }, 1)).toBe('deferred');
});

test('an unreadable document has a notice', () => {
  expect(getSyncNotice({ failure: null, download: null }, 0, true)).toBe('unreadable');
});
