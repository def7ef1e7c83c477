import type { Project, Widget, WidgetReference } from '@/engine/configuration';
import type { PipelineResult } from '@/engine/pipeline/pipeline-result';
import { buildScene } from '@/engine/scene/build-scene';
import { buildMessageScene, type MessageSceneKind } from '@/engine/scene/message-scene';
import type { ColorScheme, Scene, Size } from '@/engine/scene/scene';
import type { SceneEnvironment } from '@/engine/scene/scene-input';
import { getActiveView, INITIAL_WIDGET_STATE } from '@/engine/scene/widget-state';
import { getLocalDay } from '@/engine/table/calendar-days';
import { getWidgetLabels } from '@/locales/widget-labels';
import { readAccount } from '@/services/account/session';
import { loadProject } from '@/services/projects/load-projects';
import { getWidgetWarning } from '@/services/sync/refresh-status';
import { loadWidgetData, runWidgetPipeline } from '@/services/sync/widget-data';
import { listViewImages, loadImages } from '@/services/sync/widget-images';
import { loadWidgetLocale } from '@/services/sync/widget-locale';
import type { PlatformServices } from '@/services/widget-services';

interface SceneOptions {
  readonly size: Size;
  readonly colorScheme: ColorScheme;
  /** Defaults to the time at which the files were read. */
  readonly now?: Date;
  readonly fontScale?: number;
}

type SceneFactory = (environment: SceneEnvironment) => Scene;

function createMessageFactory(kind: MessageSceneKind): SceneFactory {
  return (environment) => buildMessageScene(kind, environment);
}

/** A widget must never be blank, so any failure to load or to build gives `buildFallback`'s scene. */
async function withFallback(
  loadingFactory: Promise<SceneFactory>,
  buildFallback: SceneFactory,
): Promise<SceneFactory> {
  const build = await loadingFactory.catch(() => buildFallback);
  return (environment) => {
    try {
      return build(environment);
    } catch {
      return buildFallback(environment);
    }
  };
}

async function loadDataFactory(
  services: PlatformServices,
  project: Project,
  widget: Widget,
  context: { readonly now: Date; readonly locale: string },
): Promise<SceneFactory> {
  const data = await loadWidgetData(services, project, widget);
  // Rules read only the day of `now`, so the scenes of one day share a result.
  const resultsByDay = new Map<string, PipelineResult | null>();

  function getResult(now: Date): PipelineResult | null {
    const day = getLocalDay(now);
    const result = resultsByDay.get(day) ?? runWidgetPipeline(data, { ...context, now });
    resultsByDay.set(day, result);
    return result;
  }

  const view = getActiveView(data.widget, data.state);
  const images = await loadImages(services, listViewImages(view, getResult(context.now)));
  return (environment) =>
    buildScene({
      ...environment,
      projectId: project.id,
      widget: data.widget,
      state: data.state,
      fetchedAt: data.fetchedAt,
      result: getResult(environment.now),
      warning: getWidgetWarning(project, data.status, environment.now),
      images,
    });
}

async function loadFactory(
  services: PlatformServices,
  reference: WidgetReference | null,
  context: { readonly now: Date; readonly locale: string },
): Promise<SceneFactory> {
  if ((await readAccount(services)) === null) {
    return createMessageFactory('signedOut');
  }
  const entry = reference && (await loadProject(services, reference.projectId));
  if (entry?.status !== 'available') {
    return createMessageFactory(entry?.status === 'removed' ? 'projectRemoved' : 'unconfigured');
  }
  const { project } = entry;
  const widget = project.widgets.find(({ id }) => id === reference?.widgetId);
  if (widget === undefined) {
    return createMessageFactory('widgetRemoved');
  }
  return withFallback(loadDataFactory(services, project, widget, context), (environment) =>
    buildScene({
      ...environment,
      projectId: project.id,
      widget,
      state: INITIAL_WIDGET_STATE,
      fetchedAt: null,
      result: null,
      warning: 'updateFailed',
      images: new Map(),
    }),
  );
}

/**
 * Reads a widget's files once, and resolves to a function that builds any number of scenes from
 * them. It uses neither the network nor the Keychain.
 */
export async function loadSceneBuilder(
  services: PlatformServices,
  reference: WidgetReference | null,
): Promise<(options: SceneOptions) => Scene> {
  const { language, locale } = await loadWidgetLocale(services);
  const labels = getWidgetLabels(language);
  const loadedAt = services.clock.getNow();
  const build = await withFallback(
    loadFactory(services, reference, { now: loadedAt, locale }),
    createMessageFactory('unconfigured'),
  );
  return ({ now = loadedAt, ...options }) => build({ ...options, now, locale, labels });
}

export async function loadWidgetScene(
  services: PlatformServices,
  reference: WidgetReference | null,
  options: SceneOptions,
): Promise<Scene> {
  const build = await loadSceneBuilder(services, reference);
  return build(options);
}
