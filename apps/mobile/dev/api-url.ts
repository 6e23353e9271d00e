/** `npm run dev` sets the variable. An exported preview has none, and its web server forwards /api. */
export const API_URL = process.env.EXPO_PUBLIC_API_URL || window.location.origin;
