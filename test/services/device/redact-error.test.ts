import { redactError } from '@/services/device/redact-error';

function serializeError(error: Error) {
  return JSON.stringify(error, Object.getOwnPropertyNames(error));
}

test.each([
  ['the message', new SyntaxError('Unexpected token in "Salary 52000"')],
  ['a message line that resembles a frame', new Error('Note\n  at Salary 52000 10:30:00')],
  ['a property', Object.assign(new Error('Failed'), { config: 'Salary 52000' })],
  ['the cause', new Error('Failed', { cause: 'Salary 52000' })],
  ['a thrown string', 'Salary 52000'],
])('removes a cell value from %s', (_location, error) => {
  expect(serializeError(redactError(error))).not.toContain('Salary');
});

test("keeps the error's type and stack frames", () => {
  const error = new TypeError('Secret');
  error.stack = 'TypeError: Secret\n    at sortRows (address at index.android.bundle:1:4821)';

  expect(redactError(error).stack).toBe(
    'TypeError\n    at sortRows (address at index.android.bundle:1:4821)',
  );
});
