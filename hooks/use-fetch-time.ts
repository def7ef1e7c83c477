import { formatFetchTime } from '@/engine/scene/date-format';
import { useLocale } from '@/hooks/use-locale';
import { useServices } from '@/hooks/use-services';
import { getWidgetLabels } from '@/locales/widget-labels';

/** Formats `fetchedAt` (epoch milliseconds) as a widget's footer does. */
export function useFetchTime(fetchedAt: number | null, length: 'long' | 'short'): string | null {
  const { clock } = useServices();
  const { language, locale } = useLocale();
  if (fetchedAt === null) {
    return null;
  }
  const context = { now: clock.getNow(), locale, labels: getWidgetLabels(language) };
  return formatFetchTime(new Date(fetchedAt), context, length);
}
