export { NewSetlistScreen as default } from '../../../features/setlists/form/SetlistFormScreens.tsx';
