export { SongEditorScreen as default } from '../../../features/editor/SongEditorScreen.tsx';
