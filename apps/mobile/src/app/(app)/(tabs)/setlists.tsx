export { SetlistsScreen as default } from '../../../features/setlists/SetlistsScreen.tsx';
