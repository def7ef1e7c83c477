import { keepPreviousData, useQuery, useQueryClient } from '@tanstack/react-query';

import type { View } from '@/engine/configuration';
import type { PipelineResult } from '@/engine/pipeline/pipeline-result';
import type { LocalImage } from '@/engine/scene/scene';
import { DEVICE_KEY, SYNC_KEY } from '@/hooks/query-keys';
import { useServices } from '@/hooks/use-services';
import { bindToSession } from '@/services/sync/session-guard';
import { startRun } from '@/services/sync/sync-run';
import {
  downloadImages,
  listViewImages,
  loadImages,
  selectMissingImages,
} from '@/services/sync/widget-images';

const IMAGES_KEY = [...DEVICE_KEY, 'images'];
const NO_IMAGES: ReadonlyMap<string, LocalImage> = new Map();

/**
 * Returns a view's cached images, and the others once they are downloaded. `projectId` lets it
 * download a background image that was picked on another device.
 */
export function useWidgetImages(
  view: View,
  result: PipelineResult | null,
  projectId: string | null = null,
): ReadonlyMap<string, LocalImage> {
  const services = useServices();
  const queryClient = useQueryClient();
  const needs = listViewImages(view, result);

  const { data: images } = useQuery({
    queryKey: [...IMAGES_KEY, needs],
    queryFn: () => loadImages(services, needs),
    enabled: needs.length > 0,
    placeholderData: keepPreviousData,
    // A refresh deletes unused files, so a remembered URI could point at nothing.
    gcTime: 0,
  });

  useQuery({
    queryKey: [...SYNC_KEY, 'images', projectId, needs],
    queryFn: async ({ signal }) => {
      const missingNeeds = await selectMissingImages(services, needs);
      const run = startRun(services, { mode: 'app', signal });
      await downloadImages(await bindToSession(services), projectId, missingNeeds, run);
      await queryClient.invalidateQueries({ queryKey: IMAGES_KEY });
      return null;
    },
    enabled: images !== undefined && needs.some(({ url }) => !images.has(url)),
    // A picked background image needs no network.
    networkMode: 'always',
    gcTime: 0,
  });

  return images ?? NO_IMAGES;
}
