import { createSources } from '@/services/sources/create-sources';
import type { PlatformServices, WidgetServices } from '@/services/widget-services';

export function createWidgetServices(platform: PlatformServices): WidgetServices {
  return { ...platform, sources: createSources(platform) };
}
