export { SetlistDetailScreen as default } from '../../../../features/setlists/detail/SetlistDetailScreen.tsx';
