import Constants from 'expo-constants';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { WidgetHelpSheet } from '@/components/settings/widget-help-sheet';
import { Icon, type IconName } from '@/components/ui/icon';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { SectionLabel } from '@/components/ui/section-label';
import { useOpenUrl } from '@/hooks/use-open-url';
import { useServices } from '@/hooks/use-services';
import type { LegalUrls } from '@/services/app-services';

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
        <LegalLinkRow icon="description" documentName="termsOfUse" />
        <LegalLinkRow icon="privacy-tip" documentName="privacyPolicy" />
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

interface LegalLinkRowProps {
  readonly icon: IconName;
  readonly documentName: keyof LegalUrls;
}

function LegalLinkRow({ icon, documentName }: LegalLinkRowProps): ReactElement {
  const { t } = useTranslation();
  const { legalUrls } = useServices();
  const openUrl = useOpenUrl();
  return (
    <ListRow
      role="link"
      icon={icon}
      title={t(`legal.${documentName}`)}
      trailing={<Icon name="open-in-new" size={18} />}
      hasChevron={false}
      onPress={() => openUrl(legalUrls[documentName])}
    />
  );
}
