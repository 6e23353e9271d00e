export { SongSheetScreen as default } from '../../../../features/sheet/SongSheetScreen.tsx';
