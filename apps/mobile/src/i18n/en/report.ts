export const reportMessages = {
  'report.song': 'Report song',
  'report.hint':
    'It goes to the people who run this service, with your email so they can answer. Your band does not see it.',
  'report.reason': 'Reason',
  'report.reason.copyright': 'It infringes copyright',
  'report.reason.offensive': 'It is offensive or abusive',
  'report.reason.spam': 'It is spam or a scam',
  'report.reason.other': 'Something else',
  'report.reason.missing': 'Choose a reason.',
  'report.details': 'Details (optional)',
  'report.send': 'Send report',
  'report.sent': 'Report sent. Thank you.',
  'report.error.unauthorized': 'Your sign-in has ended. Sign in again to send a report.',
  'report.error.notFound': 'This song can no longer be reported.',
};
