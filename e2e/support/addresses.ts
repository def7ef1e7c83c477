// These ports differ from those of `npm run dev`, so both can run at once.
export const APP_URL = 'http://localhost:8181';
export const API_URL = 'http://localhost:8100';
export const PROVIDERS_URL = 'http://localhost:8190';
