import Constants from 'expo-constants';

/** What app.config.ts reads from the environment at build time. `.env.example` lists the names. */
export interface BuildSettings {
  readonly apiUrl?: string;
  readonly privacyPolicyUrl?: string;
  readonly termsOfUseUrl?: string;
  readonly googleIosClientId?: string;
  readonly googleAndroidClientId?: string;
  readonly microsoftClientId?: string;
  readonly airtableClientId?: string;
  readonly isNotionEnabled?: boolean;
  readonly isFirebaseConfigured?: boolean;
}

export function getBuildSettings(): BuildSettings {
  return Constants.expoConfig?.extra ?? {};
}
