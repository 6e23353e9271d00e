export { ConflictScreen as default } from '../../../features/recovery/ConflictScreen.tsx';
