import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StepHeading, StepLayout } from '@/components/new-project/step-layout';
import { TemplatePreviewCard } from '@/components/new-project/template-preview-card';
import { ConnectionLabel } from '@/components/sources/connection-label';
import { ConnectionList } from '@/components/sources/connection-list';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { ScreenScrollView } from '@/components/ui/screen';
import { SectionLabel } from '@/components/ui/section-label';
import { Spinner } from '@/components/ui/spinner';
import type { Provider } from '@/engine/configuration';
import type { ConnectionSummary } from '@/hooks/use-connections';
import { useSourceSignIn } from '@/hooks/use-source-sign-in';
import type { NewProjectStepProps } from '@/types/navigation';

export function ProviderStep({
  navigation,
  route,
}: NewProjectStepProps<'ProviderStep'>): ReactElement {
  const { t } = useTranslation(['new-project', 'templates']);
  const { signIn, pendingProvider } = useSourceSignIn();
  const templateKey = route.params?.templateKey;

  function openNextStep(provider: Provider): void {
    if (templateKey === undefined) {
      navigation.navigate('FileStep', { provider });
    } else if (provider === 'airtable') {
      navigation.navigate('BaseStep', { templateKey });
    } else {
      navigation.navigate('TemplateStep', { templateKey, provider });
    }
  }

  async function selectProvider({ provider, state }: ConnectionSummary): Promise<void> {
    if (pendingProvider !== null) {
      return;
    }
    const isConnected = state === 'connected' || (await signIn(provider));
    // The user can leave this step while the sign-in completes.
    if (isConnected && navigation.isFocused()) {
      openNextStep(provider);
    }
  }

  function renderConnection(connection: ConnectionSummary): ReactElement {
    const { provider, isConfigured } = connection;
    return (
      <Card
        onPress={isConfigured ? () => void selectProvider(connection) : undefined}
        className="min-h-[78px] flex-row items-center gap-2 p-3"
      >
        <ConnectionLabel connection={connection} />
        {isConfigured &&
          (provider === pendingProvider ? <Spinner /> : <Icon name="chevron-right" />)}
      </Card>
    );
  }

  return (
    <StepLayout remainingStepCount={templateKey ? 1 : 2}>
      <ScreenScrollView>
        {templateKey ? (
          <StepHeading
            title={t('provider.templateTitle')}
            subtitle={t('provider.templateHint', { name: t(`templates:${templateKey}.name`) })}
          />
        ) : (
          <StepHeading title={t('provider.myDataTitle')} subtitle={t('provider.myDataHint')} />
        )}
        <ConnectionList renderConnection={renderConnection} />
        {templateKey && (
          <>
            <SectionLabel>{t('provider.preview')}</SectionLabel>
            <TemplatePreviewCard templateKey={templateKey} />
          </>
        )}
      </ScreenScrollView>
    </StepLayout>
  );
}
