import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { NameSheet } from '@/components/editor/name-sheet';
import { ReloadIntervalSheet } from '@/components/editor/reload-interval-sheet';
import { getRemoval, RemoveProjectSheet } from '@/components/projects/remove-project-sheet';
import { IconButton } from '@/components/ui/icon-button';
import { OptionSheet, type SheetOption } from '@/components/ui/option-sheet';
import type { SheetProps } from '@/components/ui/sheet';
import { PROVIDER_NAMES } from '@/constants/providers';
import type { Project } from '@/engine/configuration';
import { MAX_NAME_LENGTH } from '@/engine/configuration-limits';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useOpenInSource } from '@/hooks/use-open-url';
import { useProjectOperation } from '@/hooks/use-project-operation';
import { useRefreshStatus } from '@/hooks/use-refresh';

type SheetName = 'menu' | 'rename' | 'interval' | 'remove';
type MenuOption = SheetOption<SheetName | 'openSource'>;

export function ProjectMenu({ project }: { readonly project: Project }): ReactElement {
  const { t } = useTranslation(['projects', 'editor']);
  const navigation = useAppNavigation();
  const runOperation = useProjectOperation(project.id);
  const { mutate: openInSource } = useOpenInSource(project);
  const rowCount = useRefreshStatus(project.id).data?.rowCount;
  const [openSheet, setOpenSheet] = useState<SheetName | null>(null);
  const removal = getRemoval(project);

  const editOptions: MenuOption[] = [
    { value: 'rename', icon: 'edit', label: t('menu.rename') },
    {
      value: 'interval',
      icon: 'schedule',
      label: t('editor:reload.title'),
      subtitle: t(`editor:reload.intervals.${project.reloadMinutes}`),
    },
  ];
  const options: MenuOption[] = [
    ...(project.role === 'viewer' ? [] : editOptions),
    {
      value: 'openSource',
      icon: 'open-in-new',
      label: t('menu.openSource', { provider: PROVIDER_NAMES[project.provider] }),
    },
    { value: 'remove', icon: removal.icon, label: t(`${removal.kind}.action`), variant: 'danger' },
  ];

  function getSheetProps(name: SheetName): Pick<SheetProps, 'isOpen' | 'onClose'> {
    return { isOpen: openSheet === name, onClose: () => setOpenSheet(null) };
  }

  return (
    <>
      <IconButton
        icon="more-horiz"
        label={t('menu.label')}
        onPress={() => setOpenSheet('menu')}
        className="-mr-2"
      />
      <OptionSheet
        {...getSheetProps('menu')}
        title={project.name}
        options={options}
        onSelect={(value) => (value === 'openSource' ? openInSource(null) : setOpenSheet(value))}
      />
      <NameSheet
        {...getSheetProps('rename')}
        title={t('menu.rename')}
        name={project.name}
        maxLength={MAX_NAME_LENGTH}
        onSubmit={(name) => runOperation({ type: 'updateSettings', settings: { name } })}
      />
      <ReloadIntervalSheet
        {...getSheetProps('interval')}
        project={project}
        rowCount={rowCount}
        onSelect={(reloadMinutes) =>
          runOperation({ type: 'updateSettings', settings: { reloadMinutes } })
        }
      />
      <RemoveProjectSheet
        {...getSheetProps('remove')}
        project={project}
        onRemove={() => navigation.popTo('Tabs', { screen: 'Projects' })}
      />
    </>
  );
}
