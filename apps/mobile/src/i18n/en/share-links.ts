export const shareLinksMessages = {
  'shareLinks.title': 'Web link',
  'shareLinks.hint': 'Always up to date, and opens without the app',
  'shareLinks.until': 'Works until {date}',
  'shareLinks.createdBy': 'Created by {name}',
  'shareLinks.banner': 'Shared by link until {date}',
  'shareLinks.banner.waiting':
    '{count, plural, one {# song waits} other {# songs wait}} for {memberCount, plural, one {{name}} other {# members}}',
  'shareLinks.banner.action': 'Manage',

  'shareLinks.about.readers': 'Opens in any browser',
  'shareLinks.about.readers.detail':
    'Anyone who has the link can read this setlist, with its notes and your sheets.',
  'shareLinks.about.updates': 'Always up to date',
  'shareLinks.about.updates.detail': 'It follows the order, keys and sheets as they change.',
  'shareLinks.about.expiry': 'Ends by itself',
  'shareLinks.about.expiry.detail':
    '{dayCount} days after the setlist’s date, and no sooner than {minDayCount} days from now.',

  'shareLinks.create': 'Create link',
  'shareLinks.create.pending': 'Creating the link…',
  'shareLinks.create.done': 'The link is ready',
  'shareLinks.create.offline': 'Could not create the link. Connect and try again.',
  'shareLinks.create.unauthorized': 'Sign in again to create a link.',
  'shareLinks.create.failed': 'Could not create the link. Try again.',
  'shareLinks.offline.none': 'You are offline. Creating a link needs a connection.',
  'shareLinks.offline.live': 'You are offline. The link still works, and revoking it needs a connection.',

  'shareLinks.copy': 'Copy',
  'shareLinks.copied': 'Link copied',
  'shareLinks.send': 'Send link',
  'shareLinks.send.failed': 'Could not send the link. Copy it instead.',

  'shareLinks.revoke': 'Revoke link',
  'shareLinks.revoke.title': 'Revoke the link to {name}?',
  'shareLinks.revoke.message': 'It stops working for everyone who has it. A new link has another address.',
  'shareLinks.revoke.confirm': 'Revoke',
  'shareLinks.revoke.pending': 'Revoking the link…',
  'shareLinks.revoke.done': 'The link no longer works',
  'shareLinks.revoke.offline': 'The link still works. Connect to revoke it.',
  'shareLinks.revoke.unauthorized': 'The link still works. Sign in again to revoke it.',
  'shareLinks.revoke.failed': 'Could not revoke the link, so it may still work. Try again.',
  'shareLinks.endWarning':
    '{count, plural, one {The web link to “{name}” stops working.} other {The web links to # setlists stop working.}}',

  'shareLinks.hidden.title': 'Title and key only',
  'shareLinks.hidden.own': 'Your songs',
  'shareLinks.hidden.waiting': 'Waiting for {name}',
  'shareLinks.hidden.declined': '{name} said not now',
  'shareLinks.hidden.formerMember': 'From someone who left the band',
  'shareLinks.hidden.personal': 'The link shows only your own songs. Left out: {titles}',

  'shareLinks.consent.question': 'Show your sheets in the link?',
  'shareLinks.consent.explanation':
    'Guests see only the title and key of {count, plural, one {{title}} other {your # songs}}. Your answer holds for every link of {name}.',
  'shareLinks.consent.allow': 'Allow',
  'shareLinks.consent.decline': 'Not now',
  'shareLinks.consent.allowed': 'Allowed for this band’s links. Change it in the band’s settings.',
  'shareLinks.consent.declined': 'You can allow it later in the band’s settings.',

  'shareLinks.setting': 'Show my sheets in links',
  'shareLinks.setting.hint': 'For the links that your bandmates create.',
  'shareLinks.setting.pending': 'Links still show your sheets until this phone syncs.',

  'shareLinks.song.readers': 'Web link until {date}',
  'shareLinks.song.pending': 'Its link still shows this song until this phone syncs',
  'shareLinks.song.stop': 'Stop sharing in the link to {name}',
  'shareLinks.withdraw.title': 'Hide your sheets in the links of {name}?',
  'shareLinks.withdraw.message': 'Your bandmates’ links will show only the title and key of your songs.',

  'recovery.mutation.setShareLinkConsent': 'Your choice for links changed',
};
