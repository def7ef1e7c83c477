import { useQuery, useQueryClient } from '@tanstack/react-query';
import { type ReactNode, useEffect } from 'react';

import { PROVIDERS_URL } from '@/dev/addresses';
import { REFUSAL_FILE_NAME } from '@/dev/fake-billing';
import { readPlacements, subscribeToRedraws } from '@/dev/home-screen/fake-home-screen';
import { PlacedWidget } from '@/dev/home-screen/placed-widget';
import type { AppServices } from '@/services/app-services';
import { refreshDueProjects } from '@/services/sync/refresh-project';

const WAKE_INTERVAL_MS = 60_000;

interface HomeScreenProps {
  readonly services: AppServices;
  readonly onOpenLink: (url: string) => void;
}

function RefusePurchasesSwitch({ services }: Pick<HomeScreenProps, 'services'>): ReactNode {
  const { fileStorage } = services;
  const { data: isRefusing = false, refetch } = useQuery({
    queryKey: ['isRefusing'],
    queryFn: async () => (await fileStorage.readFile(REFUSAL_FILE_NAME)) !== null,
  });

  async function toggleRefusal(): Promise<void> {
    await (isRefusing
      ? fileStorage.deleteFile(REFUSAL_FILE_NAME)
      : fileStorage.writeFile(REFUSAL_FILE_NAME, ''));
    await refetch();
  }

  return (
    <label>
      <input type="checkbox" checked={isRefusing} onChange={toggleRefusal} /> Store refuses
      purchases
    </label>
  );
}

/** Stands in for the phone's launcher: it draws placed widgets and wakes them when they are due. */
export function HomeScreen({ services, onOpenLink }: HomeScreenProps): ReactNode {
  const queryClient = useQueryClient();
  const { data: placements } = useQuery({
    queryKey: ['placements'],
    queryFn: () => readPlacements(services.fileStorage),
  });

  useEffect(
    () =>
      subscribeToRedraws(async () => {
        // An invalidation does not restart a query's first read, which may predate the change.
        await queryClient.cancelQueries();
        await queryClient.invalidateQueries();
      }),
    [queryClient],
  );

  useEffect(() => {
    const timer = setInterval(async () => {
      await refreshDueProjects(services, { mode: 'background' });
      await services.homeScreen.redrawWidgets();
    }, WAKE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [services]);

  return (
    <section className="home-screen" aria-label="Home screen">
      <header>
        <h1>Home screen</h1>
        <a href={PROVIDERS_URL} target="_blank" rel="noreferrer">
          Edit source data
        </a>
        <a href="/gallery" target="_blank">
          Layout gallery
        </a>
        <RefusePurchasesSwitch services={services} />
      </header>
      <div className="placed-widgets">
        {placements?.length === 0 && <p>Choose “Add to home” on a widget to see it here.</p>}
        {placements?.map((placement) => (
          <PlacedWidget
            key={placement.id}
            services={services}
            placement={placement}
            onOpenLink={onOpenLink}
          />
        ))}
      </div>
    </section>
  );
}
