import { render } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { Sheet } from '@/components/ui/sheet';

test('the back button closes only the top sheet', () => {
  const closeLowerSheet = jest.fn();
  const closeTopSheet = jest.fn();
  render(
    <>
      <Sheet isOpen onClose={closeLowerSheet} title="Lower">
        {null}
      </Sheet>
      <Sheet isOpen onClose={closeTopSheet} title="Top">
        {null}
      </Sheet>
    </>,
  );

  DeviceEventEmitter.emit('hardwareBackPress');

  expect(closeTopSheet).toHaveBeenCalledTimes(1);
  expect(closeLowerSheet).not.toHaveBeenCalled();
});
