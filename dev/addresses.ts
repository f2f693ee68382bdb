/** `npm run dev` sets both variables; the defaults are its loopback ports. */
export const DEV_API_URL = process.env.EXPO_PUBLIC_API_URL ?? 'http://127.0.0.1:8000';
export const DEV_STAND_IN_URL = process.env.EXPO_PUBLIC_STAND_IN_URL ?? 'http://127.0.0.1:4000';
