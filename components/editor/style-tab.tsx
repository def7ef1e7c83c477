import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { type ScrollView, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { BackgroundSection } from '@/components/editor/background-section';
import { ColorsSection } from '@/components/editor/colors-section';
import { OptionControl } from '@/components/editor/option-control';
import { QuickMenu } from '@/components/editor/quick-menu';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { ScreenScrollView } from '@/components/ui/screen';
import { SectionLabel } from '@/components/ui/section-label';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Slider } from '@/components/ui/slider';
import { type RangeInputProps, Stepper } from '@/components/ui/stepper';
import { FONT_SIZE_RANGE, LINE_LIMIT_RANGE } from '@/engine/configuration-limits';
import { adaptStyleToLayout } from '@/engine/views/layout-style';
import { type EditorProject, useEditor, useEditorActions, useEditorView } from '@/hooks/use-editor';
import { showToast } from '@/stores/toast-store';

const SECTIONS = [
  { value: 'colors', icon: 'palette' },
  { value: 'image', icon: 'image' },
  { value: 'font', icon: 'font-download' },
  { value: 'size', icon: 'format-size' },
  { value: 'align', icon: 'format-align-left' },
  { value: 'lineLimit', icon: 'notes' },
] as const;
const FONT_FAMILIES = ['inter', 'nunito', 'lora', 'jetBrainsMono'] as const;
const ALIGNMENTS = ['left', 'center', 'right'] as const;

type SectionName = (typeof SECTIONS)[number]['value'];

interface SectionControlsProps {
  readonly name: SectionName;
  readonly project: EditorProject;
}

function SectionControls({ name, project }: SectionControlsProps): ReactElement {
  const { t } = useTranslation('editor', { keyPrefix: 'style' });
  const { style } = useEditorView();
  const { updateStyle } = useEditorActions();

  switch (name) {
    case 'colors':
      return <ColorsSection />;
    case 'image':
      return <BackgroundSection project={project} />;
    case 'font':
      return (
        <OptionControl
          label={t('sections.font')}
          options={FONT_FAMILIES.map((value) => ({ value, label: t(`fonts.${value}`) }))}
          value={style.fontFamily}
          onChange={(fontFamily) => updateStyle({ fontFamily })}
        />
      );
    case 'size': {
      const rangeProps: RangeInputProps = {
        ...FONT_SIZE_RANGE,
        label: t('fontSize'),
        value: style.fontSize,
        onChange: (fontSize) => updateStyle({ fontSize }),
      };
      return (
        <Card className="flex-row items-center gap-2 px-3.5 py-1">
          <View className="flex-1">
            <Slider {...rangeProps} />
          </View>
          <Stepper {...rangeProps} />
        </Card>
      );
    }
    case 'align':
      return (
        <SegmentedControl
          label={t('sections.align')}
          options={ALIGNMENTS.map((value) => ({
            value,
            label: t(`alignments.${value}`),
            icon: `format-align-${value}`,
          }))}
          value={style.align}
          onChange={(align) => updateStyle({ align })}
        />
      );
    case 'lineLimit':
      return (
        <Card>
          <ListRow
            title={t('lines')}
            trailing={
              <Stepper
                {...LINE_LIMIT_RANGE}
                label={t('lines')}
                value={style.lineLimit}
                onChange={(lineLimit) => updateStyle({ lineLimit })}
              />
            }
          />
        </Card>
      );
  }
}

function ApplyToAllButton(): ReactElement {
  const { t } = useTranslation('editor', { keyPrefix: 'style' });
  const { style, layout } = useEditorView();
  const { updateAllViews } = useEditorActions();

  function applyStyle(): void {
    updateAllViews((view) => ({ ...view, style: adaptStyleToLayout(style, layout, view.layout) }));
    showToast(t('appliedToAll'), 'success');
  }

  return <Button label={t('applyToAll')} variant="tonal" onPress={applyStyle} className="mt-5" />;
}

export function StyleTab({ project }: { readonly project: EditorProject }): ReactElement {
  const { t } = useTranslation('editor', { keyPrefix: 'style' });
  const hasSeveralViews = useEditor((state) => state.widget.views.length > 1);
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef<ScrollView>(null);
  const heightsRef = useRef(new Map<SectionName, number>());
  const sections = SECTIONS.map((section) => ({
    ...section,
    label: t(`sections.${section.value}`),
  }));

  function scrollToSection(name: SectionName): void {
    const earlierSections = SECTIONS.slice(
      0,
      SECTIONS.findIndex(({ value }) => value === name),
    );
    const y = earlierSections.reduce(
      (sum, { value }) => sum + (heightsRef.current.get(value) ?? 0),
      0,
    );
    scrollViewRef.current?.scrollTo({ y, animated: !isMotionReduced });
  }

  return (
    <>
      <ScreenScrollView ref={scrollViewRef}>
        {sections.map(({ value, label }) => (
          <View
            key={value}
            onLayout={({ nativeEvent }) => heightsRef.current.set(value, nativeEvent.layout.height)}
          >
            <SectionLabel>{label}</SectionLabel>
            <SectionControls name={value} project={project} />
          </View>
        ))}
        <View className="pb-[72px]">{hasSeveralViews && <ApplyToAllButton />}</View>
      </ScreenScrollView>
      <QuickMenu items={sections} onSelect={scrollToSection} />
    </>
  );
}
