import { minutesInDay, minutesInMonth } from 'date-fns/constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/badge';
import { Notice } from '@/components/ui/notice';
import { OptionSheet } from '@/components/ui/option-sheet';
import { Text } from '@/components/ui/text';
import type { Project, ReloadMinutes } from '@/engine/configuration';
import { usePremiumGate } from '@/hooks/use-premium-gate';

const RELOAD_INTERVALS: readonly ReloadMinutes[] = [15, 30, 60, 360, 1440];
const AIRTABLE_PAGE_SIZE = 100;

interface ReloadIntervalSheetProps {
  readonly isOpen: boolean;
  readonly onClose: () => void;
  readonly project: Pick<Project, 'provider' | 'reloadMinutes' | 'limits' | 'role'>;
  /** Defaults to the project's saved interval. */
  readonly value?: ReloadMinutes;
  /** The source's row count, on which the number of Airtable calls depends. */
  readonly rowCount?: number | null;
  /** Called once the owner's plan allows the interval. */
  readonly onSelect: (reloadMinutes: ReloadMinutes) => void;
}

/** A reload makes one call for each page of records. The schema takes one more each day. */
function countMonthlyAirtableCalls(reloadMinutes: number, rowCount: number): number {
  const pageCount = Math.max(1, Math.ceil(rowCount / AIRTABLE_PAGE_SIZE));
  return (minutesInMonth / reloadMinutes) * pageCount + minutesInMonth / minutesInDay;
}

export function ReloadIntervalSheet({
  project,
  value = project.reloadMinutes,
  rowCount,
  onSelect,
  ...sheetProps
}: ReloadIntervalSheetProps): ReactElement {
  const { t } = useTranslation(['editor', 'common']);
  const runGatedAction = usePremiumGate(project.role);
  const isAirtable = project.provider === 'airtable';
  const isAllowed = (minutes: ReloadMinutes): boolean =>
    minutes >= project.limits.minReloadMinutes || minutes === project.reloadMinutes;

  const options = RELOAD_INTERVALS.map((minutes) => ({
    value: minutes,
    label: t(`reload.intervals.${minutes}`),
    subtitle: isAirtable
      ? t('reload.monthlyCalls', { number: countMonthlyAirtableCalls(minutes, rowCount ?? 0) })
      : undefined,
    trailing: !isAllowed(minutes) && <Badge tone="premium" label={t('common:premium')} />,
  }));

  return (
    <OptionSheet
      {...sheetProps}
      title={t('reload.title')}
      options={options}
      value={value}
      onSelect={(minutes) =>
        runGatedAction({
          feature: 'reloadInterval',
          isAllowed: isAllowed(minutes),
          action: () => onSelect(minutes),
        })
      }
    >
      {isAirtable && <Notice message={t('reload.airtableLimit')} />}
      <Text variant="caption" color="textMuted" className="px-1">
        {t('reload.deferral')}
      </Text>
    </OptionSheet>
  );
}
