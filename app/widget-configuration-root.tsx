import { QueryClientProvider } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import type { WidgetConfigurationScreenProps } from 'react-native-android-widget';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { createQueryClient } from '@/components/data/create-query-client';
import { WidgetChooser } from '@/components/home-screen/widget-chooser';
import { CrashFallback } from '@/components/ui/crash-fallback';
import { ThemeRoot } from '@/components/ui/theme-root';
import type { WidgetReference } from '@/engine/configuration';
import { ServicesContext } from '@/hooks/use-services';
import { useStartup } from '@/hooks/use-startup';
import type { AppServices } from '@/services/app-services';
import { drawPlacement, getPlacementSize } from '@/widgets/android/draw-widgets';
import { writePlacedWidget } from '@/widgets/android/placements';

interface WidgetConfigurationRootProps extends Omit<
  WidgetConfigurationScreenProps,
  'renderWidget'
> {
  readonly services: AppServices;
}

/** The React root that an Android launcher opens when a widget is added or reconfigured. */
export function WidgetConfigurationRoot({
  services,
  widgetInfo,
  setResult,
}: WidgetConfigurationRootProps): ReactElement | null {
  const { isReady } = useStartup(services);
  const [queryClient] = useState(createQueryClient);

  async function placeWidget(widget: WidgetReference): Promise<void> {
    await writePlacedWidget(services, widgetInfo, widget);
    await drawPlacement(services, widgetInfo);
    setResult('ok');
  }

  if (!isReady) {
    return null;
  }
  return (
    <SafeAreaProvider>
      <ThemeRoot>
        <ErrorBoundary
          FallbackComponent={CrashFallback}
          onError={services.crashReporter.reportError}
        >
          <ServicesContext value={services}>
            <QueryClientProvider client={queryClient}>
              <WidgetChooser
                size={getPlacementSize(widgetInfo)}
                onChoose={placeWidget}
                onCancel={() => setResult('cancel')}
              />
            </QueryClientProvider>
          </ServicesContext>
        </ErrorBoundary>
      </ThemeRoot>
    </SafeAreaProvider>
  );
}
