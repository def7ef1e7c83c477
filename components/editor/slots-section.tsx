import { randomUUID } from 'expo-crypto';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ColumnRow } from '@/components/editor/column-row';
import { OptionControl } from '@/components/editor/option-control';
import { OptionRow } from '@/components/editor/option-row';
import { SPEECH_LANGUAGES } from '@/components/editor/speech-languages';
import { Card } from '@/components/ui/card';
import { InputSheet } from '@/components/ui/input-sheet';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { SectionLabel } from '@/components/ui/section-label';
import { Text } from '@/components/ui/text';
import type { Mapping } from '@/engine/configuration';
import { getSlots, type Slot } from '@/engine/slots';
import { findColumn } from '@/engine/table/columns';
import { mapSlot } from '@/engine/views/map-slot';
import { formatNumberInput, parseNumberInput } from '@/engine/views/operands';
import { useEditorActions, useEditorTable, useEditorView } from '@/hooks/use-editor';
import { useLocale } from '@/hooks/use-locale';

interface RenderOptionsProps {
  readonly slot: Slot;
  readonly mapping: Mapping;
  readonly onChange: (mapping: Mapping) => void;
}

function RenderOptions({ slot, mapping, onChange }: RenderOptionsProps): ReactElement {
  const { t } = useTranslation('editor', { keyPrefix: 'slots' });
  // The mapping can hold a language that the list lacks.
  const languageTags = new Set([null, ...Object.keys(SPEECH_LANGUAGES), mapping.speechLanguage]);
  return (
    <View className="gap-1.5">
      <Text variant="label" className="px-1">
        {t('showAs')}
      </Text>
      <OptionControl
        label={t('showAs')}
        options={slot.renderTypes.map((value) => ({ value, label: t(`renderTypes.${value}`) }))}
        value={mapping.render}
        onChange={(render) => onChange({ ...mapping, render })}
      />
      {mapping.render === 'speech' && (
        <Card>
          <OptionRow
            title={t('language')}
            options={Array.from(languageTags, (value) => ({
              value,
              label: value === null ? t('phoneLanguage') : (SPEECH_LANGUAGES[value] ?? value),
            }))}
            value={mapping.speechLanguage}
            onSelect={(speechLanguage) => onChange({ ...mapping, speechLanguage })}
          />
        </Card>
      )}
    </View>
  );
}

function SlotRow({ slot }: { readonly slot: Slot }): ReactElement {
  const { t } = useTranslation('editor', { keyPrefix: 'slots' });
  const view = useEditorView();
  const table = useEditorTable();
  const { updateView } = useEditorActions();
  const mapping = view.mappings.find((candidate) => candidate.slot === slot.name);
  const hasRenderOptions = mapping !== undefined && slot.renderTypes.length > 1;
  const [baseName, number] = slot.name.split(/(?=\d)/);

  function selectColumn(columnName: string | null): void {
    updateView(mapSlot(view, { slot, columnName }, table, randomUUID));
  }

  function replaceMapping(replacement: Mapping): void {
    updateView({ mappings: view.mappings.map((item) => (item === mapping ? replacement : item)) });
  }

  return (
    <ColumnRow
      title={t(`names.${baseName}`, { number, defaultValue: slot.name })}
      subtitle={
        hasRenderOptions && mapping.render !== 'text'
          ? t(`renderTypes.${mapping.render}`)
          : undefined
      }
      table={table}
      value={mapping?.column ?? null}
      onSelect={selectColumn}
      onClear={slot.isRequired ? undefined : () => selectColumn(null)}
    >
      {hasRenderOptions && (
        <RenderOptions slot={slot} mapping={mapping} onChange={replaceMapping} />
      )}
    </ColumnRow>
  );
}

function GaugeMaxRow(): ReactElement {
  const { t } = useTranslation('editor');
  const { locale } = useLocale();
  const { gaugeMax, mappings } = useEditorView();
  const { columns } = useEditorTable();
  const { updateView } = useEditorActions();
  const [isOpen, setIsOpen] = useState(false);
  const column = findColumn(columns, mappings.find(({ slot }) => slot === 'value')?.column ?? '');
  const maxText = gaugeMax === null ? '' : formatNumberInput(gaugeMax, column, locale);
  const parseMax = (text: string): number => parseNumberInput(text, column, locale) ?? 0;

  return (
    <>
      <ListRow
        title={t('slots.fixedMax')}
        value={maxText || t('none')}
        onPress={() => setIsOpen(true)}
      />
      <InputSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('slots.fixedMax')}
        label={t('slots.names.max')}
        hint={t('slots.fixedMaxHint')}
        inputMode="decimal"
        initialText={maxText}
        findError={(text) => (parseMax(text) > 0 ? undefined : t('slots.fixedMaxInvalid'))}
        onSubmit={(text) => updateView({ gaugeMax: parseMax(text) })}
      />
    </>
  );
}

export function SlotsSection(): ReactElement {
  const { t } = useTranslation('editor');
  const view = useEditorView();
  const usesGaugeMax = view.layout === 'gauge' && !view.mappings.some(({ slot }) => slot === 'max');
  return (
    <>
      <SectionLabel>{t('columns.section')}</SectionLabel>
      <ListGroup>
        {getSlots(view).map((slot) => (
          <SlotRow key={slot.name} slot={slot} />
        ))}
        {usesGaugeMax && <GaugeMaxRow />}
      </ListGroup>
    </>
  );
}
