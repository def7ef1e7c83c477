import { createWidgetServices } from '@/services/create-widget-services';
import { handleWidgetAction } from '@/services/sync/handle-widget-action';
import { createFakePlatformServices } from '@/test/fakes/platform-services';
import { beginAction, settleActions } from '@/widgets/ios/actions';

jest.mock('@/services/sync/handle-widget-action', () => ({ handleWidgetAction: jest.fn() }));

const REQUEST = {
  widget: { projectId: 'project-1', widgetId: 'widget-1' },
  actionJson: '{"type":"flip"}',
};

test("reports an action's changed data although an earlier action failed", async () => {
  const services = createWidgetServices(createFakePlatformServices());
  jest
    .mocked(handleWidgetAction)
    .mockRejectedValueOnce(new Error('ENOSPC'))
    .mockImplementationOnce(async (_services, _widget, _action, { redraw }) => {
      await redraw();
      await redraw();
    });
  await Promise.allSettled([beginAction(services, REQUEST)]);
  await beginAction(services, REQUEST);

  expect(await settleActions()).toEqual({ needsRedraw: true });
});
