import axios from 'axios';

import type { HostErrorCode, HostFunction } from '@/widgets/ios/call-host';
import { encodeIllegalCharacters, sendThroughHost } from '@/widgets/ios/host-adapter';

function requestWithReply(errorCode: HostErrorCode | null, status = 200) {
  const pinrowHost: HostFunction = (_callJson, _body, callback) =>
    callback(errorCode, JSON.stringify({ status, headers: {} }), '{"code":"unauthenticated"}');
  Object.assign(globalThis, { pinrowHost });
  return axios.get('https://api.test/me', { adapter: sendThroughHost });
}

test('rejects an error status with its parsed body', async () => {
  await expect(requestWithReply(null, 401)).rejects.toMatchObject({
    response: { status: 401, data: { code: 'unauthenticated' } },
  });
});

test.each([
  ['timeout', 'ECONNABORTED'],
  ['failed', 'ERR_NETWORK'],
] as const)('reports the host error "%s" as %s', async (errorCode, expectedCode) => {
  await expect(requestWithReply(errorCode)).rejects.toMatchObject({ code: expectedCode });
});

test("encodes a URL's illegal characters and keeps its escapes", () => {
  expect(encodeIllegalCharacters('https://a.test/café?fields[]=Due%20date')).toBe(
    'https://a.test/caf%C3%A9?fields%5B%5D=Due%20date',
  );
});
