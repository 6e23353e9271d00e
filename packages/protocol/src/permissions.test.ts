import { canRemoveMember, getBandRole, hasBandPermission, type BandPermission } from './index.ts';

const ROLES = ['owner', 'admin', 'member'] as const;

function listRoles(permission: BandPermission) {
  return ROLES.filter((role) => hasBandPermission(role, permission));
}

test.each([
  'deleteAnySetlist',
  'removeAnyRepertoireEntry',
  'replaceAnySong',
  'renameBand',
  'replaceInviteCode',
  'removeMember',
] as const)('the owner and admins have the permission %s', (permission) => {
  expect(listRoles(permission)).toEqual(['owner', 'admin']);
});

test.each(['nameAdmins', 'transferBand', 'deleteBand'] as const)(
  'only the owner has the permission %s',
  (permission) => {
    expect(listRoles(permission)).toEqual(['owner']);
  },
);

test('everyone but the owner may leave', () => {
  expect(listRoles('leaveBand')).toEqual(['admin', 'member']);
});

test.each([
  ['owner', ['admin', 'member']],
  ['admin', ['member']],
  ['member', []],
] as const)('the role %s may remove %j', (role, expected) => {
  expect(ROLES.filter((memberRole) => canRemoveMember(role, memberRole))).toEqual(expected);
});

test("a user's role is that of their membership", () => {
  const members = ROLES.map((role) => ({ userId: `${role}Id`, displayName: '', role, joinedAt: 0 }));

  expect(getBandRole({ members }, 'adminId')).toBe('admin');
});
