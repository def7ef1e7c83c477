import type { AppServices } from '@/services/app-services';
import { createSources } from '@/services/sources/create-sources';
import type { PlatformServices, WidgetServices } from '@/services/widget-services';

export function createWidgetServices(
  platform: PlatformServices,
): WidgetServices & Pick<AppServices, 'sources'> {
  return { ...platform, sources: createSources(platform) };
}
