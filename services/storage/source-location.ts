import type { SourceLocation } from '@/services/sources/source-provider';

/** Drops every other field, so that a whole project can be passed. */
export function getSourceLocation({
  sourceRef,
  sheetId,
  headerRowIndex,
}: SourceLocation): SourceLocation {
  return { sourceRef, sheetId, headerRowIndex };
}

export function isSameLocation(first: SourceLocation, second: SourceLocation): boolean {
  return (
    first.sourceRef === second.sourceRef &&
    first.sheetId === second.sheetId &&
    first.headerRowIndex === second.headerRowIndex
  );
}
