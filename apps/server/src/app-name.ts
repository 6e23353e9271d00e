export const APP_NAME = 'Chord Sheet Setlist';
