import { router } from 'expo-router';
import { redirectSystemPath } from '../../src/features/import/share/redirect-system-path.ts';
import type { IncomingShare, IncomingShares } from '../../src/services/files/incoming-shares.ts';
import { convertToPickedFile } from './file-picker.ts';

// Dropping text, a link or files on the page shares them with the running app.
// Loading `/import/share?text=…` shares text on a cold start.
const initialText = new URLSearchParams(location.search).get('text');
let pendingShare: IncomingShare | null = initialText ? { kind: 'text', text: initialText } : null;

window.addEventListener('dragover', (event) => event.preventDefault());
window.addEventListener('drop', (event) => {
  if (!event.dataTransfer) return;
  event.preventDefault();
  const files = Array.from(event.dataTransfer.files, convertToPickedFile);
  const text = event.dataTransfer.getData('text/plain');
  pendingShare = files.length > 0 ? { kind: 'files', files } : { kind: 'text', text };
  router.navigate(redirectSystemPath({ path: 'chordsheet://expo-sharing' }));
});

export const incomingShares: IncomingShares = {
  async takeShare() {
    const share = pendingShare;
    pendingShare = null;
    return share;
  },
};
