export { redirectSystemPath } from '../features/import/share/redirect-system-path.ts';
