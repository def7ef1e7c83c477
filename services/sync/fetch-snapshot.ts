import type { Provider } from '@/engine/configuration';
import type { FetchRowsOptions, SourceLocation } from '@/services/sources/source-provider';
import type { Snapshot } from '@/services/storage/snapshots';
import { getSourceLocation } from '@/services/storage/source-location';
import { getNowMs } from '@/services/sync/sync-run';
import type { WidgetServices } from '@/services/widget-services';

/** Fetches every page of a table and stores nothing. Rejects with a `SourceError`. */
export async function fetchSnapshot(
  services: WidgetServices,
  source: SourceLocation & { readonly provider: Provider },
  options: FetchRowsOptions,
): Promise<Snapshot> {
  const location = getSourceLocation(source);
  const fetchedAt = getNowMs(services);
  const table = await services.sources[source.provider].fetchRows(location, options);
  return {
    location,
    origin: 'source',
    fetchedAt,
    keptColumns: options.keepColumns ?? null,
    toggleColumns: options.toggleColumns ?? [],
    table,
  };
}
