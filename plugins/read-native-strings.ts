import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import type englishStrings from '../locales/en/home-screen.json';

export type NativeStrings = typeof englishStrings;

const LOCALES_DIRECTORY = path.join(__dirname, '../locales');

/** Returns the text that the system shows on the app's behalf, by language code. */
export function readNativeStrings(): Record<string, NativeStrings> {
  const entries = readdirSync(LOCALES_DIRECTORY)
    .map((language) => [language, path.join(LOCALES_DIRECTORY, language, 'home-screen.json')])
    .filter(([, filePath]) => existsSync(filePath))
    .map(([language, filePath]) => [language, JSON.parse(readFileSync(filePath, 'utf8'))]);
  return Object.fromEntries(entries);
}
