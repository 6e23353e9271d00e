import { getBandRole, hasBandPermission } from './index.ts';

test.each([
  'deleteAnySetlist',
  'removeAnyRepertoireEntry',
  'renameBand',
  'replaceInviteCode',
  'removeMember',
  'deleteBand',
] as const)('only the owner has the permission %s', (permission) => {
  expect(hasBandPermission('owner', permission)).toBe(true);
  expect(hasBandPermission('member', permission)).toBe(false);
});

test('everyone but the owner may leave', () => {
  expect(hasBandPermission('owner', 'leaveBand')).toBe(false);
  expect(hasBandPermission('member', 'leaveBand')).toBe(true);
});

test("a band's owner has the role owner, and anyone else the role member", () => {
  expect(getBandRole({ ownerId: 'ana' }, 'ana')).toBe('owner');
  expect(getBandRole({ ownerId: 'ana' }, 'bia')).toBe('member');
});
