export { IncomingShareScreen as default } from '../../../features/import/share/IncomingShareScreen.tsx';
