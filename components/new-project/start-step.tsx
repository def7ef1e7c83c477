import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, useWindowDimensions, View } from 'react-native';

import { StepLayout } from '@/components/new-project/step-layout';
import { TemplatePreview } from '@/components/new-project/template-preview';
import { useContentWidth } from '@/components/new-project/use-content-width';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { SectionLabel } from '@/components/ui/section-label';
import { Text } from '@/components/ui/text';
import { TEMPLATE_KEYS, type TemplateKey } from '@/engine/templates/build-template';
import { useTemplate } from '@/hooks/use-template';
import type { NewProjectStepProps } from '@/types/navigation';

/** Below this window width, divided by the font scale, a name in two columns breaks mid-word. */
const MIN_WIDTH_FOR_GRID = 280;
const CARD_GAP = 12;
const PREVIEW_HEIGHT = 110;
const PREVIEW_PADDING = 10;

export function StartStep({ navigation }: NewProjectStepProps<'StartStep'>): ReactElement {
  const { t } = useTranslation('new-project', { keyPrefix: 'start' });
  const { width, fontScale } = useWindowDimensions();
  const columnCount = width / fontScale >= MIN_WIDTH_FOR_GRID ? 2 : 1;
  const cardWidth = (useContentWidth() - CARD_GAP * (columnCount - 1)) / columnCount;
  return (
    <StepLayout remainingStepCount={3}>
      <FlatList
        // FlatList cannot change `numColumns` while it is mounted.
        key={columnCount}
        data={TEMPLATE_KEYS}
        keyExtractor={(templateKey) => templateKey}
        numColumns={columnCount}
        columnWrapperStyle={columnCount > 1 && { gap: CARD_GAP }}
        contentContainerClassName="px-4 py-3"
        ListHeaderComponent={
          <>
            <Card>
              <ListRow
                variant="strong"
                title={t('myData')}
                subtitle={t('myDataHint')}
                leading={
                  <View className="h-10 w-10 items-center justify-center rounded-xl bg-primary">
                    <Icon name="table-view" color="onPrimary" />
                  </View>
                }
                onPress={() => navigation.navigate('ProviderStep')}
                className="py-1"
              />
            </Card>
            <SectionLabel>{t('templates')}</SectionLabel>
          </>
        }
        renderItem={({ item: templateKey }) => (
          <TemplateCard
            templateKey={templateKey}
            width={cardWidth}
            onPress={() => navigation.navigate('ProviderStep', { templateKey })}
          />
        )}
      />
    </StepLayout>
  );
}

interface TemplateCardProps {
  readonly templateKey: TemplateKey;
  readonly width: number;
  readonly onPress: () => void;
}

function TemplateCard({ templateKey, width, onPress }: TemplateCardProps): ReactElement {
  const { t } = useTranslation('templates');
  const template = useTemplate(templateKey);
  return (
    <Card
      aria-label={template.name}
      accessibilityHint={t(`${templateKey}.description`)}
      onPress={onPress}
      style={{ width, marginBottom: CARD_GAP }}
    >
      <TemplatePreview
        template={template}
        size={{ width, height: PREVIEW_HEIGHT }}
        padding={PREVIEW_PADDING}
      />
      <Text variant="label" className="px-3 py-2.5">
        {template.name}
      </Text>
    </Card>
  );
}
