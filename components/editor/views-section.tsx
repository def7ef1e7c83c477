import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { NameSheet } from '@/components/editor/name-sheet';
import { Chip } from '@/components/ui/chip';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { OptionSheet, type SheetOption } from '@/components/ui/option-sheet';
import { MAX_VIEW_COUNT, MAX_VIEW_NAME_LENGTH } from '@/engine/configuration-limits';
import { getUniqueName } from '@/engine/table/column-names';
import { type EditorProject, useEditor, useEditorActions, useEditorView } from '@/hooks/use-editor';
import { usePremiumGate } from '@/hooks/use-premium-gate';

type MenuCommand = 'rename' | 'moveEarlier' | 'moveLater' | 'delete';

export function ViewsSection({ project }: { readonly project: EditorProject }): ReactElement {
  const { t } = useTranslation('editor');
  const views = useEditor((state) => state.widget.views);
  const activeView = useEditorView();
  const actions = useEditorActions();
  const runGatedAction = usePremiumGate(project.role);
  const [openSheet, setOpenSheet] = useState<'menu' | 'rename' | 'delete' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  const menuOptions: SheetOption<MenuCommand>[] = [
    { value: 'rename', label: t('views.rename'), icon: 'edit' },
    {
      value: 'moveEarlier',
      label: t('views.moveEarlier'),
      icon: 'arrow-back',
      isDisabled: activeView === views[0],
    },
    {
      value: 'moveLater',
      label: t('views.moveLater'),
      icon: 'arrow-forward',
      isDisabled: activeView === views.at(-1),
    },
    {
      value: 'delete',
      label: t('views.delete'),
      icon: 'delete-outline',
      variant: 'danger',
      isDisabled: views.length === 1,
    },
  ];

  function runCommand(command: MenuCommand): void {
    if (command === 'rename' || command === 'delete') {
      setOpenSheet(command);
    } else {
      actions.moveView(command === 'moveEarlier' ? -1 : 1);
    }
  }

  function addView(): void {
    const name = getUniqueName(
      t('views.defaultName', { number: views.length + 1 }),
      views.map((view) => view.name),
    );
    const isAllowed = views.length < project.limits.maxViewCount;
    runGatedAction({ feature: 'views', isAllowed, action: () => actions.addView(name) });
  }

  return (
    <View className="flex-row flex-wrap gap-x-2 pt-1.5">
      {views.map(({ id, name }) => {
        const isActive = id === activeView.id;
        return (
          <Chip
            key={id}
            label={name}
            icon={isActive ? 'more-vert' : undefined}
            isSelected={isActive}
            aria-label={t(isActive ? 'views.options' : 'views.select', { name })}
            onPress={() => (isActive ? setOpenSheet('menu') : actions.selectView(id))}
          />
        );
      })}
      {views.length < MAX_VIEW_COUNT && (
        <Chip icon="add" label={t('views.add')} onPress={addView} />
      )}
      <OptionSheet
        isOpen={openSheet === 'menu'}
        onClose={closeSheet}
        title={activeView.name}
        options={menuOptions}
        onSelect={runCommand}
      />
      <NameSheet
        isOpen={openSheet === 'rename'}
        onClose={closeSheet}
        title={t('name.viewTitle')}
        name={activeView.name}
        maxLength={MAX_VIEW_NAME_LENGTH}
        onSubmit={(name) => actions.updateView({ name })}
      />
      <ConfirmSheet
        isOpen={openSheet === 'delete'}
        onClose={closeSheet}
        title={t('views.deleteTitle', { name: activeView.name })}
        message={t('views.deleteMessage')}
        confirmLabel={t('views.delete')}
        isDestructive
        onConfirm={() => {
          closeSheet();
          actions.deleteView();
        }}
      />
    </View>
  );
}
