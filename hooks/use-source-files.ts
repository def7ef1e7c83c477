import {
  type QueryKey,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { Provider } from '@/engine/configuration';
import { useServices } from '@/hooks/use-services';
import type {
  FilePage,
  SourceFile,
  SourceProvider,
  SourceSheet,
} from '@/services/sources/source-provider';

/** The prefix of every query that holds a response of `provider`. */
export function getSourceKey(provider: Provider): QueryKey {
  return ['source', provider];
}

async function findFiles(
  source: SourceProvider,
  query: string,
  cursor: string | null,
): Promise<FilePage> {
  if (source.getFileByLink && /^https?:\/\//i.test(query)) {
    return { files: [await source.getFileByLink(query)], nextCursor: null };
  }
  return source.listFiles({ query, cursor });
}

/** A Notion database with several data sources can appear on two pages. */
function mergePages({ pages }: { pages: FilePage[] }): SourceFile[] {
  const files = pages.flatMap((page) => page.files);
  return [...new Map(files.map((file) => [file.sourceRef, file])).values()];
}

/**
 * Searches the account's files by name; the caller debounces `searchText`. For a spreadsheet
 * provider, a pasted link gives that one file.
 */
export function useSourceFiles(
  provider: Provider,
  searchText: string,
): UseInfiniteQueryResult<SourceFile[]> {
  const source = useServices().sources[provider];
  const query = searchText.trim();
  return useInfiniteQuery<FilePage, Error, SourceFile[], QueryKey, string | null>({
    queryKey: [...getSourceKey(provider), 'files', query],
    queryFn: ({ pageParam }) => findFiles(source, query, pageParam),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    select: mergePages,
    // The default would stay pending offline, where the user expects a message.
    networkMode: 'always',
  });
}

/** The sheets, data sources or tables of one file. */
export function useSourceSheets(
  provider: Provider,
  sourceRef: string,
): UseQueryResult<SourceSheet[]> {
  const source = useServices().sources[provider];
  return useQuery({
    queryKey: [...getSourceKey(provider), 'sheets', sourceRef],
    queryFn: () => source.listSheets(sourceRef),
    networkMode: 'always',
  });
}
