import { clsx } from 'clsx';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { NameSheet } from '@/components/editor/name-sheet';
import { OptionControl } from '@/components/editor/option-control';
import { TileGrid } from '@/components/editor/tile-grid';
import { ViewsSection } from '@/components/editor/views-section';
import { Card } from '@/components/ui/card';
import { Icon, type IconName } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { OfflineNotice } from '@/components/ui/offline-notice';
import { ScreenScrollView } from '@/components/ui/screen';
import { SectionLabel } from '@/components/ui/section-label';
import type { CardArrangement, ChartType, Layout } from '@/engine/configuration';
import { MAX_NAME_LENGTH } from '@/engine/configuration-limits';
import { CARD_GRIDS, DEFAULT_CARD_ARRANGEMENT, DEFAULT_CHART_TYPE } from '@/engine/slots';
import { type EditorProject, useEditor, useEditorActions, useEditorView } from '@/hooks/use-editor';

const LAYOUT_ICONS: readonly (readonly [Layout, IconName])[] = [
  ['grid', 'grid-view'],
  ['list', 'format-list-bulleted'],
  ['card', 'view-agenda'],
  ['flipCard', 'flip'],
  ['chart', 'donut-large'],
  ['flow', 'wrap-text'],
  ['table', 'table-chart'],
  ['form', 'ballot'],
  ['kanban', 'view-kanban'],
  ['gauge', 'speed'],
  ['calendar', 'calendar-month'],
  ['photo', 'photo'],
  ['qrCode', 'qr-code'],
];
const CARD_ARRANGEMENTS: readonly CardArrangement[] = ['1x1', '1x2', '2x1', '2x2', '3x1', '3x2'];
const CHART_TYPES: readonly ChartType[] = ['line', 'bar', 'pie', 'doughnut'];
const LAYOUT_TILE_WIDTH = 74;
const ARRANGEMENT_TILE_WIDTH = 104;

interface ArrangementDiagramProps {
  readonly arrangement: CardArrangement;
  readonly isSelected: boolean;
}

function ArrangementDiagram({ arrangement, isSelected }: ArrangementDiagramProps): ReactElement {
  const { rowCount, columnCount } = CARD_GRIDS[arrangement];
  const cellClasses = clsx('flex-1 rounded-sm', isSelected ? 'bg-primary' : 'bg-text-muted');
  return (
    <View className="h-7 w-10 gap-[3px]">
      {Array.from({ length: rowCount }, (_, rowIndex) => (
        <View key={rowIndex} className="flex-1 flex-row gap-[3px]">
          {Array.from({ length: columnCount }, (_, columnIndex) => (
            <View key={columnIndex} className={cellClasses} />
          ))}
        </View>
      ))}
    </View>
  );
}

function LayoutSection(): ReactElement {
  const { t } = useTranslation('editor', { keyPrefix: 'layout' });
  const view = useEditorView();
  const { updateView, selectLayout } = useEditorActions();
  const arrangement = view.cardArrangement ?? DEFAULT_CARD_ARRANGEMENT;

  return (
    <>
      <SectionLabel>{t('section')}</SectionLabel>
      <TileGrid
        label={t('section')}
        minTileWidth={LAYOUT_TILE_WIDTH}
        tiles={LAYOUT_ICONS.map(([value, icon]) => ({
          value,
          label: t(`names.${value}`),
          picture: (
            <Icon name={icon} size={26} color={value === view.layout ? 'primary' : 'textMuted'} />
          ),
        }))}
        value={view.layout}
        onChange={(layout) => selectLayout({ layout, cardArrangement: view.cardArrangement })}
      />
      {view.layout === 'card' && (
        <>
          <SectionLabel>{t('arrangement')}</SectionLabel>
          <TileGrid
            label={t('arrangement')}
            minTileWidth={ARRANGEMENT_TILE_WIDTH}
            tiles={CARD_ARRANGEMENTS.map((value) => ({
              value,
              label: value.replace('x', ' × '),
              accessibilityLabel: t('arrangementLabel', CARD_GRIDS[value]),
              picture: (
                <ArrangementDiagram arrangement={value} isSelected={value === arrangement} />
              ),
            }))}
            value={arrangement}
            onChange={(cardArrangement) => selectLayout({ layout: 'card', cardArrangement })}
          />
        </>
      )}
      {view.layout === 'chart' && (
        <>
          <SectionLabel>{t('chartType')}</SectionLabel>
          <OptionControl
            label={t('chartType')}
            options={CHART_TYPES.map((value) => ({ value, label: t(`chartTypes.${value}`) }))}
            value={view.chartType ?? DEFAULT_CHART_TYPE}
            onChange={(chartType) => updateView({ chartType })}
          />
        </>
      )}
    </>
  );
}

function NameSection(): ReactElement {
  const { t } = useTranslation('editor', { keyPrefix: 'name' });
  const widgetName = useEditor((state) => state.widget.name);
  const { updateWidget } = useEditorActions();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <SectionLabel>{t('section')}</SectionLabel>
      <Card>
        <ListRow title={t('label')} value={widgetName} onPress={() => setIsOpen(true)} />
      </Card>
      <NameSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('widgetTitle')}
        name={widgetName}
        maxLength={MAX_NAME_LENGTH}
        onSubmit={(name) => updateWidget({ name })}
      />
    </>
  );
}

export function LayoutTab({ project }: { readonly project: EditorProject }): ReactElement {
  return (
    <ScreenScrollView>
      <OfflineNotice className="mt-3" />
      <ViewsSection project={project} />
      <LayoutSection />
      <NameSection />
    </ScreenScrollView>
  );
}
