export { UnsentEditsScreen as default } from '../../../features/recovery/UnsentEditsScreen.tsx';
