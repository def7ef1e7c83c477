import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { IconName } from '@/components/ui/icon';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { ErrorNotice } from '@/components/ui/notice';
import { OptionSheet, type SheetOption } from '@/components/ui/option-sheet';
import { SectionLabel } from '@/components/ui/section-label';
import { useChangeLanguage } from '@/hooks/use-change-language';
import { LANGUAGE_NAMES, LANGUAGES } from '@/locales/languages';
import { updatePreferences, usePreferencesStore } from '@/stores/preferences-store';

export function PreferencesSection(): ReactElement {
  const { t } = useTranslation('settings', { keyPrefix: 'preferences' });
  const { appearance, language } = usePreferencesStore();
  const languageChange = useChangeLanguage();
  const systemOption = {
    value: 'system',
    label: t('system'),
    subtitle: t('systemDescription'),
  } as const;

  return (
    <>
      <SectionLabel>{t('section')}</SectionLabel>
      <ListGroup>
        <PreferenceRow
          icon="contrast"
          title={t('appearance')}
          options={[
            systemOption,
            { value: 'light', label: t('light') },
            { value: 'dark', label: t('dark') },
          ]}
          value={appearance}
          onSelect={(value) => updatePreferences({ appearance: value })}
        />
        <PreferenceRow
          icon="translate"
          title={t('language')}
          options={[
            systemOption,
            ...LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] })),
          ]}
          value={language}
          onSelect={(value) => languageChange.mutate(value)}
        />
      </ListGroup>
      <ErrorNotice error={languageChange.error} className="mt-3" />
    </>
  );
}

interface PreferenceRowProps<Value> {
  readonly icon: IconName;
  readonly title: string;
  readonly options: readonly SheetOption<Value>[];
  readonly value: Value;
  readonly onSelect: (value: Value) => void;
}

function PreferenceRow<Value extends string>({
  icon,
  ...sheetProps
}: PreferenceRowProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = sheetProps.options.find((option) => option.value === sheetProps.value);
  return (
    <>
      <ListRow
        icon={icon}
        title={sheetProps.title}
        value={selectedOption?.label}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet {...sheetProps} isOpen={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}
