export { RecentlyDeletedScreen as default } from '../../../features/recovery/RecentlyDeletedScreen.tsx';
