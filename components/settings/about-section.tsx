import Constants from 'expo-constants';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { WidgetHelpSheet } from '@/components/settings/widget-help-sheet';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { SectionLabel } from '@/components/ui/section-label';

export function AboutSection(): ReactElement {
  const { t } = useTranslation('settings');
  const [isHelpOpen, setIsHelpOpen] = useState(false);
  return (
    <>
      <SectionLabel>{t('about.section')}</SectionLabel>
      <ListGroup>
        <ListRow
          icon="add-to-home-screen"
          title={t('widgetHelp.title')}
          onPress={() => setIsHelpOpen(true)}
        />
        <ListRow
          icon="info-outline"
          title={t('about.version')}
          value={Constants.expoConfig?.version}
          accessible
        />
      </ListGroup>
      <WidgetHelpSheet isOpen={isHelpOpen} onClose={() => setIsHelpOpen(false)} />
    </>
  );
}
