export const authMessages = {
  'auth.headline': '[G]The whole [D/F#]band\n[Em7]on the same\n[C(add9)]page.',
  'auth.welcome': 'Get started',
  'auth.email': 'Email',
  'auth.email.placeholder': 'you@example.com',
  'auth.email.invalid': 'Enter an address like you@example.com',
  'auth.email.submit': 'Send me a code',
  'auth.email.hasCode': 'I already have a code',
  'auth.email.hint': 'No password. We email you a one-time code.',
  'auth.code': 'Code',
  'auth.code.title': 'Check your email',
  'auth.code.sentTo': 'Enter the code we sent to',
  'auth.code.hint': 'It works for 10 minutes. Not there? Look in your spam folder.',
  'auth.code.incomplete': 'The code has {length, number} letters and numbers',
  'auth.code.paste': 'Paste code',
  'auth.code.notInClipboard': 'Copy the code from the email first',
  'auth.code.submit': 'Sign in',
  'auth.code.resend': 'Send a new code',
  'auth.code.resent': 'New code sent. Earlier ones no longer work.',
  'auth.error.wrongCode': 'That code is not right. Check the latest email and try again.',
  'auth.error.expiredCode': 'That code has expired or was tried too many times. Send a new one.',
  'auth.error.rateLimited':
    'Too many tries. Wait {minuteCount, plural, one {# minute} other {# minutes}} and try again.',
  'auth.error.offline': 'No connection. Check your internet and try again.',
  'auth.error.upgradeRequired': 'Update the app to sign in to this account.',
  'auth.error.timeout': 'The server took too long to answer. Try again.',
  'auth.error.server': 'Something went wrong on our side. Try again.',
  'auth.name': 'Your name',
  'auth.name.title': 'What should we call you?',
  'auth.name.hint': 'Your bandmates see this name, never your email.',
  'auth.expired.title': 'Sign in again',
  'auth.expired.message':
    'Your sign-in has ended, so this phone is not syncing. Signing in deletes nothing from it.',
  'auth.local.start': 'Continue without an account',
  'auth.local.signIn': 'Sign in',
  'auth.local.note': 'Your library is on this phone only',
  'auth.local.bands':
    'Sign in to share songs and setlists with your band, vote, and follow the leader on stage.',
  'auth.local.general.title': 'Sign in or create an account',
  'auth.local.general.message':
    'An account keeps your songs safe if you lose this phone, and adds your other devices, bands and lyrics lookup.',
  'auth.local.join.title': 'Sign in to join your band',
  'auth.local.join.message':
    'Your bandmates need to know who you are. The songs on this phone can come along.',
  'auth.local.lyrics.title': 'Sign in to look up lyrics',
  'auth.local.lyrics.message':
    'With an account, an artist and a title find the words for you. The songs on this phone can come along.',
  'auth.move.title': 'Bring your library along?',
  'auth.move.message':
    'Your library of {songCount, plural, one {# song} other {# songs}}{setlistCount, plural, =0 {} one { and # setlist} other { and # setlists}} is only on this phone. Everything can move to {email}, with your notes, pages and drafts.',
  'auth.move.hint':
    'If you leave them, they stay on this phone. To see them again, sign out and continue without an account.',
  'auth.move.accept': 'Bring everything',
  'auth.move.decline': 'Leave them on this phone',
  'auth.move.failed.download':
    'We could not reach your account. Nothing was lost. Check your internet and try again.',
  'auth.move.failed.storage':
    'This phone could not finish the move. Nothing was lost. Free some space and try again.',
};
