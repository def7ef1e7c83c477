import { randomBytes, randomInt, randomUUID } from 'node:crypto';

import type { Provider } from '@/engine/configuration';

type IdKind = 'file' | 'sheet' | 'row' | 'column';

export function createHexString(length: number): string {
  return randomBytes(length).toString('hex').slice(0, length);
}

/** A drive id and an item id, as a personal OneDrive spells them. */
function createDriveItemRef(): string {
  const driveId = createHexString(16).toUpperCase();
  return `${driveId}/${driveId}!s${createHexString(32)}`;
}

const ID_FACTORIES: Record<Provider, Record<IdKind, () => string>> = {
  gsheets: {
    file: () => `1${randomBytes(32).toString('base64url')}`,
    sheet: () => String(randomInt(1, 2 ** 31)),
    row: randomUUID,
    column: randomUUID,
  },
  excel: {
    file: createDriveItemRef,
    sheet: () => `{${randomUUID().toUpperCase()}}`,
    row: randomUUID,
    column: randomUUID,
  },
  notion: {
    file: randomUUID,
    sheet: randomUUID,
    row: randomUUID,
    // Notion's property ids arrive percent-encoded.
    column: () => `%3A${createHexString(6)}`,
  },
  airtable: {
    file: () => `app${createHexString(14)}`,
    sheet: () => `tbl${createHexString(14)}`,
    row: () => `rec${createHexString(14)}`,
    column: () => `fld${createHexString(14)}`,
  },
};

/** Creates an id in the shape that `provider` uses. A file's id is the app's `sourceRef`. */
export function createId(provider: Provider, kind: IdKind): string {
  return ID_FACTORIES[provider][kind]();
}
