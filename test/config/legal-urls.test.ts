import { getLegalUrls } from '@/config/legal-urls';

const settings = {
  privacyPolicyUrl: 'https://example.com/privacy',
  termsOfUseUrl: 'https://example.com/terms',
};

test('takes both URLs from the build settings', () => {
  expect(getLegalUrls(settings)).toEqual({
    privacyPolicy: 'https://example.com/privacy',
    termsOfUse: 'https://example.com/terms',
  });
});

test.each([
  ['EXPO_PUBLIC_PRIVACY_POLICY_URL', { privacyPolicyUrl: '' }],
  ['EXPO_PUBLIC_TERMS_OF_USE_URL', { termsOfUseUrl: undefined }],
])('names %s when the build lacks it', (variableName, overrides) => {
  expect(() => getLegalUrls({ ...settings, ...overrides })).toThrow(variableName);
});
