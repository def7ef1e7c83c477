import { foldAccents } from '@/engine/table/fold-text';
import type { FilePage, SourceFile } from '@/services/sources/source-provider';

/** Searches a complete listing on the device, ignoring letter case and accents. */
export function filterFilesByName(files: readonly SourceFile[], query: string): FilePage {
  const matches = files.filter(({ name }) => foldAccents(name).includes(foldAccents(query)));
  return { files: matches, nextCursor: null };
}
