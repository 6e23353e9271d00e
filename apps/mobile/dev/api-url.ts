/** End-to-end tests store an `apiUrl` per device, so that one build of the preview works with any server. */
export const API_URL =
  localStorage.getItem('apiUrl') ?? process.env.EXPO_PUBLIC_API_URL ?? 'http://127.0.0.1:3000';
