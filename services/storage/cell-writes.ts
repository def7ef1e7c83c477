import type { CellValue } from '@/engine/table/table';
import type { SourceErrorCode } from '@/services/sources/source-error';
import type { CellUpdate, SourceLocation } from '@/services/sources/source-provider';
import {
  type FileServices,
  getProjectFileName,
  listFilesWithPrefix,
} from '@/services/storage/project-files';
import { isSameLocation } from '@/services/storage/source-location';
import { readStoredFile, type StoredFile, writeStoredFile } from '@/services/storage/stored-file';

/** Times are epoch milliseconds. */
export type CellWriteOutcome =
  | { readonly status: 'pending' }
  | { readonly status: 'acknowledged'; readonly settledAt: number }
  | { readonly status: 'refused'; readonly settledAt: number; readonly code: SourceErrorCode };

/** One toggle. Each has its own file, so that no process overwrites another's toggle. */
export interface CellWrite extends CellUpdate {
  readonly projectId: string;
  /** Orders a project's writes, even when the clock was set back between them. */
  readonly sequenceNumber: number;
  /** Epoch milliseconds. */
  readonly toggledAt: number;
  readonly location: SourceLocation;
  /** The view in which the user tapped. */
  readonly viewId: string;
  /** For a cell without a value of its column's type, such as "never" among dates, its text. */
  readonly previousValue: CellValue;
  readonly outcome: CellWriteOutcome;
}

type CellReference = Pick<CellWrite, 'location' | 'rowId' | 'column'>;

const VERSION = 1;

function getFilePrefix(projectId: string): string {
  return getProjectFileName(projectId, 'cell-write.');
}

function getCellWriteFile({ projectId, sequenceNumber }: CellWrite): StoredFile {
  return { name: `${getFilePrefix(projectId)}${sequenceNumber}.json`, version: VERSION };
}

/** Resolves to the project's writes, oldest first. */
export async function readCellWrites(
  services: FileServices,
  projectId: string,
): Promise<CellWrite[]> {
  const fileNames = await listFilesWithPrefix(services, getFilePrefix(projectId));
  const writes = await Promise.all(
    fileNames.map((name) =>
      readStoredFile<CellWrite>(services.fileStorage, { name, version: VERSION }),
    ),
  );
  return writes
    .flatMap((write) => (write?.outcome ? write : []))
    .sort((first, second) => first.sequenceNumber - second.sequenceNumber);
}

export function storeCellWrite({ fileStorage }: FileServices, write: CellWrite): Promise<void> {
  return writeStoredFile(fileStorage, getCellWriteFile(write), write);
}

export async function deleteCellWrites(
  { fileStorage }: FileServices,
  writes: readonly CellWrite[],
): Promise<void> {
  for (const write of writes) {
    await fileStorage.deleteFile(getCellWriteFile(write).name);
  }
}

/** Equal rows of two sheets have the same id, so the location is compared too. */
export function isSameCell(first: CellReference, second: CellReference): boolean {
  return (
    isSameLocation(first.location, second.location) &&
    first.rowId === second.rowId &&
    first.column === second.column
  );
}

export function isPending(write: CellWrite): boolean {
  return write.outcome.status === 'pending';
}

export function isRefused(write: CellWrite): boolean {
  return write.outcome.status === 'refused';
}
