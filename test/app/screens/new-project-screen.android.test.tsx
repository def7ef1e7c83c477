import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { pressButtons, renderNewProject } from '@/test/support/render-new-project';

test('the back button returns to the previous step', async () => {
  await renderNewProject({ start: 'myData' });
  await pressButtons('Google Sheets', 'Household');
  await screen.findByText('Tasks');

  await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));

  expect(screen.getByLabelText('Step 2 of 3')).toBeOnTheScreen();
});
