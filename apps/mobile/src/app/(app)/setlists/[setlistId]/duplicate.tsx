export { DuplicateSetlistScreen as default } from '../../../../features/setlists/form/SetlistFormScreens.tsx';
