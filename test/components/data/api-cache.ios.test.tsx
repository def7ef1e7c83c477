import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { createCollaborator, createOwner, dropRequest } from '@/test/support/project-devices';
import { createTestServices, renderApp } from '@/test/support/render-app';

/** What the first release persists. Never edit it: installed apps hold this format. */
function createVersion1Cache(projectId: string) {
  const queryKey = ['api', 'members', projectId];
  const member = {
    userId: 'user-2',
    displayName: 'Sam',
    role: 'editor',
    joinedAt: '2027-01-09T09:00:00Z',
  };
  const state = {
    data: [member],
    dataUpdateCount: 1,
    dataUpdatedAt: 1,
    error: null,
    errorUpdateCount: 0,
    errorUpdatedAt: 0,
    fetchFailureCount: 0,
    fetchFailureReason: null,
    fetchMeta: null,
    isInvalidated: false,
    status: 'success',
    fetchStatus: 'idle',
  };
  const query = { queryKey, queryHash: JSON.stringify(queryKey), state };
  return JSON.stringify({
    buster: '1',
    timestamp: 1,
    clientState: { mutations: [], queries: [query] },
  });
}

test('the members in a version 1 cache show while the API is unreachable', async () => {
  const { services, network, projectId } = await createCollaborator(await createOwner(), 'viewer');
  await AsyncStorage.setItem('api-cache', createVersion1Cache(projectId));
  network.intercept = dropRequest;

  await renderApp(createTestServices(services), { name: 'ProjectDetail', params: { projectId } });

  expect(await screen.findByText('Sam')).toBeOnTheScreen();
});
