import { onlineManager } from '@tanstack/react-query';
import { act, waitFor } from '@testing-library/react-native';

import { useAppendRow } from '@/hooks/use-append-row';
import { useRefreshProject, useRefreshStatus } from '@/hooks/use-refresh';
import { useRefreshOnForeground } from '@/hooks/use-refresh-on-foreground';
import { useSourceTable } from '@/hooks/use-source-table';
import { SourceError } from '@/services/sources/source-error';
import { createProject } from '@/test/factories/configuration';
import { renderSyncHook } from '@/test/support/render-sync-hook';
import {
  createRefreshedDevice,
  createSyncDevice,
  type SyncDevice,
} from '@/test/support/sync-devices';

/** Makes the next fetch report 100 rows, and then wait for its signal. */
function stallNextFetch(device: SyncDevice) {
  device.fetchRows.mockImplementationOnce(
    (_location, options) =>
      new Promise((_resolve, reject) => {
        options?.onProgress?.(100);
        options?.signal?.addEventListener('abort', () =>
          reject(new SourceError('cancelled', 'Aborted')),
        );
      }),
  );
}

describe('useRefreshProject', () => {
  function renderRefresh(device: SyncDevice) {
    return renderSyncHook(device, () => ({
      ...useRefreshProject(device.projectId),
      status: useRefreshStatus(device.projectId).data,
    }));
  }

  test('updates the status and redraws the widgets', async () => {
    const { result, services } = renderRefresh(await createSyncDevice());

    act(() => result.current.refresh());

    await waitFor(() =>
      expect(result.current).toMatchObject({ isRefreshing: false, status: { rowCount: 3 } }),
    );
    expect(services.homeScreen.redrawWidgets).toHaveBeenCalled();
  });

  test('reports why it failed', async () => {
    const device = await createRefreshedDevice();
    device.source.failWith(401);
    const { result } = renderRefresh(device);

    act(() => result.current.refresh());

    await waitFor(() => expect(result.current.error).toMatchObject({ code: 'signInNeeded' }));
  });

  test('ends without an error when it is cancelled', async () => {
    const device = await createRefreshedDevice();
    stallNextFetch(device);
    const { result } = renderRefresh(device);
    act(() => result.current.refresh());
    await waitFor(() =>
      expect(result.current).toMatchObject({ isRefreshing: true, fetchedRowCount: 100 }),
    );

    act(() => result.current.cancel());

    await waitFor(() => expect(result.current).toMatchObject({ isRefreshing: false, error: null }));
  });
});

describe('useRefreshOnForeground', () => {
  function renderForeground(device: SyncDevice) {
    return renderSyncHook(device, () => {
      useRefreshOnForeground();
      return useRefreshStatus(device.projectId).data;
    });
  }

  test('fetches a due project at launch', async () => {
    const { result } = renderForeground(await createSyncDevice());

    await waitFor(() => expect(result.current?.rowCount).toBe(3));
  });

  test('retries a failed project on reconnection', async () => {
    const device = await createSyncDevice();
    device.source.failWith('timeout');
    const { result } = renderForeground(device);
    await waitFor(() => expect(result.current?.status).toBe('error'));
    device.source.failWith(null);

    act(() => [false, true].forEach((isOnline) => onlineManager.setOnline(isOnline)));

    await waitFor(() => expect(result.current?.status).toBe('ok'));
  });
});

describe('useSourceTable', () => {
  const LOCATION = { sourceRef: 'unsaved', sheetId: '0', headerRowIndex: null };

  test('fetches every column of an unsaved location', async () => {
    const { result } = renderSyncHook(
      await createSyncDevice(),
      () => useSourceTable('gsheets', LOCATION).query.data,
    );

    await waitFor(() => expect(result.current?.table.columns).toHaveLength(3));
  });

  test('aborts the fetch when it is cancelled', async () => {
    const device = await createSyncDevice();
    stallNextFetch(device);
    const { result } = renderSyncHook(device, () => useSourceTable('gsheets', LOCATION));
    await waitFor(() => expect(result.current.fetchedRowCount).toBe(100));

    act(() => result.current.cancel());

    await waitFor(() => expect(result.current.query.isFetching).toBe(false));
    expect(device.fetchRows.mock.calls[0][1]?.signal?.aborted).toBe(true);
  });
});

describe('useAppendRow', () => {
  const NEW_CELLS = [{ column: 'Task', value: 'Mop' }];

  function renderAppend(device: SyncDevice) {
    const project = createProject({ id: device.projectId });
    return renderSyncHook(device, () => ({
      append: useAppendRow(project),
      rowCount: useRefreshStatus(project.id).data?.rowCount,
    }));
  }

  test('refreshes after the row was added', async () => {
    const { result } = renderAppend(await createRefreshedDevice());

    act(() => result.current.append.mutate(NEW_CELLS));

    await waitFor(() => expect(result.current.rowCount).toBe(4));
  });

  test('shows a row whose response was lost, and does not add it again', async () => {
    const device = await createRefreshedDevice();
    jest
      .spyOn(device.services.sources.gsheets, 'appendRow')
      .mockImplementation(async (...appendArguments) => {
        await device.source.appendRow(...appendArguments);
        throw new SourceError('unconfirmed', 'No response');
      });
    const { result } = renderAppend(device);

    act(() => result.current.append.mutate(NEW_CELLS));

    await waitFor(() =>
      expect(result.current).toMatchObject({
        rowCount: 4,
        append: { error: { code: 'unconfirmed' } },
      }),
    );
  });
});
