import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RetryButton } from '@/components/new-project/retry-button';
import { StepHeading, StepLayout } from '@/components/new-project/step-layout';
import { TemplatePreviewCard } from '@/components/new-project/template-preview-card';
import { TemplateSummary } from '@/components/new-project/template-summary';
import { Button } from '@/components/ui/button';
import { ErrorNotice, Notice } from '@/components/ui/notice';
import { ScreenFooter, ScreenScrollView } from '@/components/ui/screen';
import { SectionLabel } from '@/components/ui/section-label';
import { Text } from '@/components/ui/text';
import { PROVIDER_NAMES } from '@/constants/providers';
import { useCreateTemplateTable, useTemplate } from '@/hooks/use-template';
import { buildNewProject } from '@/services/projects/new-project';
import { hasSourceErrorCode } from '@/services/sources/source-error';
import type { CreatedTable } from '@/services/sources/source-provider';
import type { NewProjectStepProps } from '@/types/navigation';

export function TemplateStep({
  navigation,
  route,
}: NewProjectStepProps<'TemplateStep'>): ReactElement {
  const { t } = useTranslation(['new-project', 'templates', 'common']);
  const { templateKey, provider, base } = route.params;
  const template = useTemplate(templateKey);
  const {
    mutate,
    data: createdTable,
    error,
    isPending,
  } = useCreateTemplateTable(provider, templateKey);
  const { name, table, widgets } = template;
  const providerName = PROVIDER_NAMES[provider];

  function openFetchStep({ file, sheet }: CreatedTable): void {
    const newProject = buildNewProject({ name, provider, file, sheet, templateKey, widgets });
    // Navigating would close a screen that a link has opened in the meantime.
    if (navigation.isFocused()) {
      navigation.navigate('FetchStep', { newProject });
    }
  }

  function createTable(): void {
    mutate({ table, parentRef: base?.sourceRef ?? null }, { onSuccess: openFetchStep });
  }

  function renderAction(): ReactElement {
    if (createdTable) {
      return <Button label={t('common:continue')} onPress={() => openFetchStep(createdTable)} />;
    }
    if (error === null) {
      const label = isPending
        ? t('template.creating')
        : t('template.create', { provider: providerName });
      return <Button label={label} isLoading={isPending} onPress={createTable} />;
    }
    return (
      <>
        {hasSourceErrorCode(error, 'unconfirmed') ? (
          <Notice
            tone="warning"
            icon="hourglass-empty"
            message={t('template.unconfirmed', { provider: providerName })}
          />
        ) : (
          <ErrorNotice title={t('template.failed')} error={error} />
        )}
        <RetryButton
          provider={provider}
          error={error}
          onRetry={createTable}
          onSignedIn={createTable}
        />
      </>
    );
  }

  return (
    <StepLayout remainingStepCount={0}>
      <ScreenScrollView>
        <StepHeading title={name} subtitle={t(`templates:${templateKey}.description`)} />
        <TemplatePreviewCard templateKey={templateKey} />
        <SectionLabel>{t('template.summary')}</SectionLabel>
        <TemplateSummary template={template} provider={provider} baseName={base?.name} />
        <Text variant="caption" color="textMuted" className="px-1 pt-3">
          {t('template.note')}
        </Text>
      </ScreenScrollView>
      <ScreenFooter>{renderAction()}</ScreenFooter>
    </StepLayout>
  );
}
