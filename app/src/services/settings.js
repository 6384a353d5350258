// Metro writes these in from app/.env, and the native builds stop when one is missing.
export const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL.replace(/\/+$/, '');
export const linkOrigin = `https://${process.env.EXPO_PUBLIC_LINK_DOMAIN}`;
