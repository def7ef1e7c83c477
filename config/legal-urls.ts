import type { BuildSettings } from '@/config/build-settings';
import type { LegalUrls } from '@/services/app-services';

export function getLegalUrls({ privacyPolicyUrl, termsOfUseUrl }: BuildSettings): LegalUrls {
  if (!privacyPolicyUrl) {
    throw new Error('EXPO_PUBLIC_PRIVACY_POLICY_URL was not set when this app was built');
  }
  if (!termsOfUseUrl) {
    throw new Error('EXPO_PUBLIC_TERMS_OF_USE_URL was not set when this app was built');
  }
  return { privacyPolicy: privacyPolicyUrl, termsOfUse: termsOfUseUrl };
}
