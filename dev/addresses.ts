// `npm run dev` sets both variables.
export const API_URL = process.env.EXPO_PUBLIC_DEV_API_URL ?? '';
export const PROVIDERS_URL = process.env.EXPO_PUBLIC_DEV_PROVIDERS_URL ?? '';
