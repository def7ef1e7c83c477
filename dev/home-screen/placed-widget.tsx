import { keepPreviousData, useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { SceneView } from '@/components/widget/scene-view';
import { type Placement, removePlacement } from '@/dev/home-screen/fake-home-screen';
import { WIDGET_SIZES, type WidgetAction } from '@/engine/scene/scene';
import type { AppServices } from '@/services/app-services';
import { handleWidgetAction } from '@/services/sync/handle-widget-action';
import { loadWidgetScene } from '@/services/sync/load-widget-scene';

interface PlacedWidgetProps {
  readonly services: AppServices;
  readonly placement: Placement;
  readonly onOpenLink: (url: string) => void;
}

export function PlacedWidget({ services, placement, onOpenLink }: PlacedWidgetProps): ReactNode {
  const colorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const size = WIDGET_SIZES[placement.size];
  const { data: scene } = useQuery({
    queryKey: ['scene', placement.id, colorScheme],
    queryFn: () => loadWidgetScene(services, placement.widget, { size, colorScheme }),
    placeholderData: keepPreviousData,
  });
  const redraw = services.homeScreen.redrawWidgets;

  async function handleAction(action: WidgetAction): Promise<void> {
    if (action.type === 'openLink') {
      onOpenLink(action.url);
    } else {
      await handleWidgetAction(services, placement.widget, action, { redraw, mode: 'background' });
    }
  }

  async function removeWidget(): Promise<void> {
    await removePlacement(services.fileStorage, placement.id);
    await redraw();
  }

  return (
    <div className="placed-widget" style={size} data-testid="placed-widget">
      {scene && <SceneView scene={scene} onAction={handleAction} />}
      <button className="remove-widget" aria-label="Remove widget" onClick={removeWidget}>
        −
      </button>
    </div>
  );
}
