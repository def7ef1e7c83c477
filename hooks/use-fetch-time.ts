import { useQuery } from '@tanstack/react-query';
import { millisecondsInMinute } from 'date-fns/constants';
import { startOfDay } from 'date-fns/startOfDay';

import { formatFetchTime } from '@/engine/scene/date-format';
import { DEVICE_KEY } from '@/hooks/query-keys';
import { useLocale } from '@/hooks/use-locale';
import { useServices } from '@/hooks/use-services';
import { getWidgetLabels } from '@/locales/widget-labels';

/** Renders its caller again when the day changes. */
function useStartOfToday(): Date {
  const { clock } = useServices();
  const getStartOfTodayMs = (): number => startOfDay(clock.getNow()).getTime();
  const { data: startOfTodayMs } = useQuery({
    queryKey: [...DEVICE_KEY, 'startOfToday'],
    queryFn: getStartOfTodayMs,
    initialData: getStartOfTodayMs,
    refetchInterval: millisecondsInMinute,
  });
  return new Date(startOfTodayMs);
}

/** Formats `fetchedAt` (epoch milliseconds) as a widget's footer does. */
export function useFetchTime(fetchedAt: number | null, length: 'long' | 'short'): string | null {
  const now = useStartOfToday();
  const { language, locale } = useLocale();
  if (fetchedAt === null) {
    return null;
  }
  const context = { now, locale, labels: getWidgetLabels(language) };
  return formatFetchTime(new Date(fetchedAt), context, length);
}
