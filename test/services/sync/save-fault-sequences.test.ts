import fc from 'fast-check';

import { FAULT_PARAMETERS, FAULT_TIMEOUT_MS } from '@/test/support/fault-parameters';
import { createSaveSimulation, type SaveStep } from '@/test/support/save-simulation';

const deviceIndex = fc.constantFrom(0, 1);

const editStep = fc.record({
  type: fc.constant('editWidget'),
  deviceIndex,
  // Most edits go to one widget, so that the devices conflict.
  widgetIndex: fc.oneof(fc.constant(0), fc.nat(4)),
});
const otherSaveStep = fc.record({
  type: fc.constantFrom('addWidget', 'deleteWidget', 'createProject', 'changeSetting'),
  deviceIndex,
});
const resolutionStep = fc.record({
  type: fc.constantFrom('keepLocalVersion', 'keepServerVersion'),
  deviceIndex,
});
const replayStep = fc.record({
  type: fc.constant('replay'),
  deviceIndex,
  condition: fc.oneof(
    fc.constant('online'),
    fc.constantFrom('losesWriteResponses', 'premiumRequired'),
    fc.constantFrom('offline', 'rateLimited', 'serverError', 'unavailable'),
  ),
  crashIndex: fc.oneof(fc.constant(null), fc.nat(3)),
});
const sessionStep = fc.record({
  type: fc.oneof(fc.constant('signIn'), fc.constantFrom('expireSession', 'signInOtherUser')),
  deviceIndex,
});
const step: fc.Arbitrary<SaveStep> = fc.oneof(
  { arbitrary: editStep, weight: 5 },
  { arbitrary: otherSaveStep, weight: 3 },
  { arbitrary: resolutionStep, weight: 2 },
  { arbitrary: replayStep, weight: 6 },
  sessionStep,
  fc.record({ type: fc.constant('pull'), deviceIndex }),
);
const steps = fc.array(step, { minLength: 15, maxLength: 40 });

test(
  'an acknowledged save ends on the server, or as a conflict on its device',
  async () => {
    const property = fc.asyncProperty(steps, async (sequence) => {
      const simulation = await createSaveSimulation();
      for (const nextStep of sequence) {
        await simulation.runStep(nextStep);
      }

      await simulation.recoverDevices();

      expect(await simulation.findLostSaves()).toEqual([]);
    });

    await fc.assert(property, FAULT_PARAMETERS);
  },
  FAULT_TIMEOUT_MS,
);
