export { EditSetlistScreen as default } from '../../../../features/setlists/form/SetlistFormScreens.tsx';
