export { LyricsLookupScreen as default } from '../../../features/import/lyrics/LyricsLookupScreen.tsx';
