import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { type ReactNode, useRef } from 'react';

import { FONT_ASSETS } from '@/config/fonts';
import { HomeScreen } from '@/dev/home-screen/home-screen';
import { LINK_PREFIX } from '@/engine/links';
import type { AppServices } from '@/services/app-services';

interface PageProps {
  readonly services: AppServices;
}

const queryClient = new QueryClient({ defaultOptions: { queries: { networkMode: 'always' } } });

function getPreviewPath(link: string): string {
  return link.replace(LINK_PREFIX, '/');
}

/** Supplies the fonts and the query client to a page that does not render the app's root. */
export function DevPage({ children }: { readonly children: ReactNode }): ReactNode {
  const [areFontsLoaded] = useFonts(FONT_ASSETS);
  return (
    <QueryClientProvider client={queryClient}>{areFontsLoaded && children}</QueryClientProvider>
  );
}

export function HomeScreenPage({ services }: PageProps): ReactNode {
  return (
    <HomeScreen services={services} onOpenLink={(link) => location.assign(getPreviewPath(link))} />
  );
}

/** Shows the app beside the home screen. The frame gives the app a phone's window size. */
export function WorkbenchPage({ services }: PageProps): ReactNode {
  const frameRef = useRef<HTMLIFrameElement>(null);

  function openLink(link: string): void {
    frameRef.current?.contentWindow?.location.assign(getPreviewPath(link));
  }

  // Moving from the home screen to the app stands in for bringing the app to the foreground.
  function foregroundApp(): void {
    frameRef.current?.contentDocument?.dispatchEvent(new Event('visibilitychange'));
  }

  return (
    <div className="workbench">
      <iframe ref={frameRef} title="Pinrow" src={location.href} onMouseEnter={foregroundApp} />
      <HomeScreen services={services} onOpenLink={openLink} />
    </div>
  );
}
