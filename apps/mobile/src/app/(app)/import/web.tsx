export { WebImportScreen as default } from '../../../features/import/web/WebImportScreen.tsx';
