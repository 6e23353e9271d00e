export const OPENAPI_FILE_URL = new URL('../../../docs/openapi.json', import.meta.url);
