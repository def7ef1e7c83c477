import type { Widget } from '@/engine/configuration';
import type { PipelineResult } from '@/engine/pipeline/pipeline-result';
import type { WidgetLabels } from '@/engine/scene/labels';
import type { ColorScheme, LocalImage, Size } from '@/engine/scene/scene';
import type { WidgetState } from '@/engine/scene/widget-state';

export type { WidgetLabels };

/** What is needed to turn a value into text. */
export interface FormatContext {
  readonly now: Date;
  readonly locale: string;
  readonly labels: WidgetLabels;
}

export interface SceneEnvironment extends FormatContext {
  readonly size: Size;
  readonly colorScheme: ColorScheme;
  /** The system's text size factor. Renderers do not scale text themselves. Default 1. */
  readonly fontScale?: number;
}

export type WidgetWarning =
  | 'signInNeeded'
  | 'askOwner'
  | 'updateFailed'
  | 'sourceMissing'
  | 'tooLarge'
  | 'openApp'
  | 'writeRefused';

export interface SceneInput extends SceneEnvironment {
  readonly projectId: string;
  readonly widget: Widget;
  readonly state: WidgetState;
  /** The active view's data. Null before the first snapshot. */
  readonly result: PipelineResult | null;
  /** An ISO timestamp. */
  readonly fetchedAt: string | null;
  readonly warning: WidgetWarning | null;
  /** By cell URL, or by `style.bgImageUri`. */
  readonly images: ReadonlyMap<string, LocalImage>;
}
