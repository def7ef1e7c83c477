import type { LegalUrls } from '@/services/app-services';

export const EXAMPLE_LEGAL_URLS: LegalUrls = {
  privacyPolicy: 'https://example.com/privacy',
  termsOfUse: 'https://example.com/terms',
};
