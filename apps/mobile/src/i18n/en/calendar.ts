export const calendarMessages = {
  'calendar.title': 'Calendar',
  'calendar.settingsHint': 'Your events in your own calendar',
  'calendar.off.title': 'Your events in your calendar',
  'calendar.off.message':
    'Every setlist with a date, yours and your bands’, appears in your calendar app and follows its changes.',
  'calendar.turnOn': 'Get my calendar address',
  'calendar.on.message':
    'Add this address to your calendar once. New dates and changes then arrive by themselves.',
  'calendar.address': 'Your private address',
  'calendar.address.hint': 'Anyone who has it can see your events’ names, dates and places.',
  'calendar.copy': 'Copy address',
  'calendar.copied': 'Address copied',
  'calendar.app': 'Calendar app',
  'calendar.app.apple': 'Apple',
  'calendar.app.google': 'Google',
  'calendar.apple.title': 'In Apple Calendar',
  'calendar.apple.step1': 'Tap Add to Calendar, then subscribe.',
  'calendar.apple.step2':
    'Allow its event alerts to be reminded 2 hours before, or the day before if there is no time.',
  'calendar.apple.add': 'Add to Calendar',
  'calendar.apple.failed': 'Could not open Calendar. Copy the address and add it there.',
  'calendar.google.title': 'In Google Calendar',
  'calendar.google.step1': 'Google’s app can’t add an address. Open calendar.google.com on a computer.',
  'calendar.google.step2': 'Beside Other calendars, choose +, then From URL, and paste the address.',
  'calendar.google.step3':
    'In the app’s settings, turn on that calendar’s sync and notifications. Changes can take a day to appear.',
  'calendar.google.send': 'Send the address',
  'calendar.google.failed': 'Could not send the address. Copy it instead.',
  'calendar.replace': 'Replace address',
  'calendar.replace.title': 'Replace the address?',
  'calendar.replace.message':
    'The current one stops working at once. Remove it from your calendars and add the new one.',
  'calendar.replace.done': 'The old address no longer works',
  'calendar.turnOff': 'Turn off',
  'calendar.turnOff.title': 'Turn off the calendar?',
  'calendar.turnOff.message':
    'The address stops working. Remove it from your calendars to clear the events that they show.',
  'calendar.offline.title': 'You are offline',
  'calendar.error.title': 'Could not load your calendar',
  'calendar.error.offline': 'Your calendar address needs a connection.',
  'calendar.error.unauthorized': 'Sign in again to manage your calendar.',
};
