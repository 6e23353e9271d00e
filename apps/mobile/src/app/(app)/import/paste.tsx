export { PasteScreen as default } from '../../../features/import/paste/PasteScreen.tsx';
