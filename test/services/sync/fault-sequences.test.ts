import fc from 'fast-check';

import { FAULT_PARAMETERS, FAULT_TIMEOUT_MS } from '@/test/support/fault-parameters';
import {
  createFaultSimulation,
  type SimulationStep,
  TASK_NAMES,
} from '@/test/support/fault-simulation';

const deviceIndex = fc.constantFrom(0, 1);
const task = fc.constantFrom(...TASK_NAMES);

const toggleStep = fc.record({ type: fc.constant('toggle'), deviceIndex, task });
const step: fc.Arbitrary<SimulationStep> = fc.oneof(
  { arbitrary: toggleStep, weight: 4 },
  fc.record({ type: fc.constantFrom('refresh', 'wakeUp', 'openApp'), deviceIndex }),
  fc.record({
    type: fc.constant('setNetwork'),
    deviceIndex,
    condition: fc.constantFrom('online', 'offline', 'losesWriteResponses', 'killsAtNextResponse'),
  }),
  fc.record({ type: fc.constant('failRequests'), status: fc.constantFrom(429, 500, 503) }),
  fc.record({ type: fc.constantFrom('expireTokens', 'insertRow', 'sortRows') }),
  fc.record({ type: fc.constant('deleteRow'), task }),
);
const steps = fc.array(step, { minLength: 8, maxLength: 20 });
const provider = fc.constantFrom('gsheets', 'excel', 'notion', 'airtable');

test(
  'the source only ever holds values that a user chose for that cell',
  async () => {
    const property = fc.asyncProperty(provider, steps, async (providerName, sequence) => {
      const simulation = await createFaultSimulation(providerName);
      for (const nextStep of sequence) {
        await simulation.runStep(nextStep);

        expect(await simulation.findUnrequestedChanges()).toEqual([]);
      }
    });

    await fc.assert(property, FAULT_PARAMETERS);
  },
  FAULT_TIMEOUT_MS,
);

test(
  'both widgets always show rows',
  async () => {
    const property = fc.asyncProperty(provider, steps, async (providerName, sequence) => {
      const simulation = await createFaultSimulation(providerName);
      for (const nextStep of sequence) {
        await simulation.runStep(nextStep);

        expect(await simulation.loadSummaries()).toEqual([
          expect.stringContaining('Salt'),
          expect.stringContaining('Salt'),
        ]);
      }
    });

    await fc.assert(property, FAULT_PARAMETERS);
  },
  FAULT_TIMEOUT_MS,
);

test("a toggle whose process is killed still reaches the other device's widget", async () => {
  const { devices, runStep } = await createFaultSimulation('gsheets');
  await runStep({ type: 'setNetwork', deviceIndex: 0, condition: 'killsAtNextResponse' });
  await runStep({ type: 'toggle', deviceIndex: 0, task: 'Eggs' });

  await runStep({ type: 'openApp', deviceIndex: 0 });
  await runStep({ type: 'wakeUp', deviceIndex: 1 });

  expect((await devices[1].loadScene()).nodes).toContainEqual(
    expect.objectContaining({ accessibilityLabel: 'Untick Eggs' }),
  );
});
