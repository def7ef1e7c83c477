import { clsx } from 'clsx';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import type { SourceProps } from '@/components/editor/source-sheet-picker';
import { IconButton } from '@/components/ui/icon-button';
import { PreviewBackdrop } from '@/components/ui/preview-backdrop';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { SceneView } from '@/components/widget/scene-view';
import { getEditorLink, getSpeechLink, SOURCES_LINK } from '@/engine/links';
import { buildScene } from '@/engine/scene/build-scene';
import { WIDGET_SIZES, type WidgetAction } from '@/engine/scene/scene';
import type { WidgetWarning } from '@/engine/scene/scene-input';
import { getDisplayText } from '@/engine/table/cell-values';
import { type EditorProject, useEditor, useEditorView } from '@/hooks/use-editor';
import type { PreviewData } from '@/hooks/use-editor-preview';
import { useSourceRecovery } from '@/hooks/use-editor-recovery';
import { useLocale } from '@/hooks/use-locale';
import { useSpeech } from '@/hooks/use-speech';
import { useTheme } from '@/hooks/use-theme';
import { useWidgetImages } from '@/hooks/use-widget-images';
import { getWidgetLabels } from '@/locales/widget-labels';
import { hasSourceErrorCode } from '@/services/sources/source-error';

const SIZE_NAMES = ['small', 'medium', 'large'] as const;
const SCREEN_MARGIN = 16;
/** The widget's largest share of the window's height. The controls need the rest. */
const HEIGHT_SHARES = { normal: 0.24, enlarged: 0.45 };

interface EditorPreviewProps extends SourceProps {
  readonly preview: PreviewData;
  /** Called for a tap on a message that asks the user to finish or fix the view. */
  readonly onShowDataTab: () => void;
}

function getFailureWarning(error: Error, { role }: EditorProject): WidgetWarning {
  if (hasSourceErrorCode(error, 'signInNeeded')) {
    return 'signInNeeded';
  }
  return hasSourceErrorCode(error, 'noAccess') && role !== 'owner' ? 'askOwner' : 'updateFailed';
}

export function EditorPreview({
  project,
  source,
  preview,
  onShowDataTab,
}: EditorPreviewProps): ReactElement {
  const { t } = useTranslation('editor', { keyPrefix: 'preview' });
  const { language, locale } = useLocale();
  const { colorScheme } = useTheme();
  const window = useWindowDimensions();
  const { widget, previewState, snapshot, now, actions } = useEditor((state) => state);
  const view = useEditorView();
  const { result } = preview;
  const images = useWidgetImages(view, result, project.isNew ? null : project.id);
  const recovery = useSourceRecovery(project.provider, source);
  const speakUtterance = useSpeech();
  const [isEnlarged, setIsEnlarged] = useState(false);
  const reference = { projectId: project.id, widgetId: widget.id };

  const size = WIDGET_SIZES[widget.size];
  const scene = buildScene({
    projectId: project.id,
    widget,
    state: previewState,
    result,
    fetchedAt: new Date(snapshot.fetchedAt).toISOString(),
    warning: source.error && getFailureWarning(source.error, project),
    images,
    size,
    colorScheme,
    now,
    locale,
    labels: getWidgetLabels(language),
  });

  const canEnlarge = widget.size === 'large';
  const maxHeight = window.height * HEIGHT_SHARES[canEnlarge && isEnlarged ? 'enlarged' : 'normal'];
  const maxWidth = window.width - 2 * SCREEN_MARGIN;
  const scale = Math.min(1, maxWidth / size.width, maxHeight / size.height);

  function speakLinkedCell(url: string): void {
    for (const [slot, resolvedSlot] of Object.entries(result.slots)) {
      const row = result.rows.find(
        ({ id }) => getSpeechLink(reference, { viewId: view.id, rowId: id, slot }) === url,
      );
      if (row && resolvedSlot?.column) {
        const { column, mapping } = resolvedSlot;
        const text = getDisplayText(row, column.name);
        void speakUtterance({ text, language: mapping.speechLanguage });
      }
    }
  }

  // No link leaves the editor, since the screens behind them show the saved widget.
  function openLink(url: string): void {
    if (url === getEditorLink(reference, view.id)) {
      onShowDataTab();
    } else if (url === SOURCES_LINK) {
      recovery.onPress();
    } else {
      speakLinkedCell(url);
    }
  }

  function handleAction(action: WidgetAction): void {
    switch (action.type) {
      case 'toggleCell':
        return preview.toggleCell(action);
      case 'refresh':
        return source.reload();
      case 'openLink':
        return openLink(action.url);
      default:
        return actions.applyPreviewAction(action);
    }
  }

  return (
    <PreviewBackdrop testID="editor-preview" className="items-center gap-1 pb-1.5 pt-3.5">
      <SceneView scene={scene} scale={scale} onAction={handleAction} />
      <View className="flex-row items-center self-stretch px-0.5">
        <View className="flex-1" />
        <SegmentedControl
          label={t('size')}
          options={SIZE_NAMES.map((value) => ({ value, label: t(`sizes.${value}`) }))}
          value={widget.size}
          onChange={(value) => actions.updateWidget({ size: value })}
          className="min-w-[228px] shrink"
        />
        <View className={clsx('flex-1 items-end', canEnlarge && 'min-w-11')}>
          {canEnlarge && (
            <IconButton
              icon={isEnlarged ? 'close-fullscreen' : 'open-in-full'}
              label={t(isEnlarged ? 'shrink' : 'enlarge')}
              color="text"
              size={20}
              onPress={() => setIsEnlarged(!isEnlarged)}
            />
          )}
        </View>
      </View>
    </PreviewBackdrop>
  );
}
