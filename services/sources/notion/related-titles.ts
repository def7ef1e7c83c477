import { type NotionApi, TITLE_PROPERTY_ID } from '@/services/sources/notion/notion-api';
import type { NotionPage, PropertySchema } from '@/services/sources/notion/notion-types';
import { getPlainText } from '@/services/sources/notion/read-property';
import { hasSourceErrorCode } from '@/services/sources/source-error';
import type { RequestLimits } from '@/services/sources/source-provider';

/** A relation holds only page ids, so its titles come from the related data source. */
interface RelatedTitleLoader {
  /** By page id. */
  readonly titles: ReadonlyMap<string, string>;
  /** Reads on in the related data source until it has every title that `pages` refer to. */
  loadTitles(property: PropertySchema, pages: readonly NotionPage[]): Promise<void>;
}

function getPageTitle(page: NotionPage): string {
  const value = Object.values(page.properties).find(({ type }) => type === 'title');
  return value?.type === 'title' ? getPlainText(value.title) : '';
}

function getRelatedPageIds(page: NotionPage, propertyId: string): string[] {
  const value = Object.values(page.properties).find(({ id }) => id === propertyId);
  return value?.type === 'relation' ? value.relation.map(({ id }) => id) : [];
}

export function createRelatedTitleLoader(
  api: NotionApi,
  limits: RequestLimits,
): RelatedTitleLoader {
  const titles = new Map<string, string>();
  /** By data source id. Null means that no page remains. */
  const cursors = new Map<string, string | null>();

  async function loadNextPage(dataSourceId: string): Promise<void> {
    const query = {
      dataSourceId,
      propertyIds: [TITLE_PROPERTY_ID],
      cursor: cursors.get(dataSourceId),
    };
    try {
      const { items, nextCursor } = await api.queryPages(query, limits);
      items.forEach((page) => titles.set(page.id, getPageTitle(page)));
      cursors.set(dataSourceId, nextCursor);
    } catch (error) {
      if (!hasSourceErrorCode(error, 'noAccess')) {
        throw error;
      }
      // The user did not share the related database, so its relations stay blank.
      cursors.set(dataSourceId, null);
    }
  }

  async function loadTitles(
    { id, relation }: PropertySchema,
    pages: readonly NotionPage[],
  ): Promise<void> {
    if (!relation) {
      return;
    }
    const pageIds = pages.flatMap((page) => getRelatedPageIds(page, id));
    while (
      cursors.get(relation.data_source_id) !== null &&
      pageIds.some((pageId) => !titles.has(pageId))
    ) {
      await loadNextPage(relation.data_source_id);
    }
  }

  return { titles, loadTitles };
}
