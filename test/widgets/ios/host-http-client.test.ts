import type { HostErrorCode, HostFunction } from '@/widgets/ios/call-host';
import { encodeIllegalCharacters, hostHttpClient } from '@/widgets/ios/host-http-client';

const url = 'https://api.test/me';
const FORM_MEDIA_TYPE = 'application/x-www-form-urlencoded';

function installHost({ errorCode = null as HostErrorCode | null, status = 200, body = '{}' } = {}) {
  const requests: unknown[] = [];
  const pinrowHost: HostFunction = (callJson, requestBody, callback) => {
    requests.push({ ...JSON.parse(callJson).sendRequest.request, body: requestBody });
    callback(errorCode, JSON.stringify({ status, headers: {} }), body);
  };
  Object.assign(globalThis, { pinrowHost });
  return requests;
}

test('sends an object as JSON', async () => {
  const requests = installHost();

  await hostHttpClient.request({ method: 'POST', url, data: { name: 'Chores' } });

  expect(requests).toMatchObject([
    { headers: { 'Content-Type': 'application/json' }, body: '{"name":"Chores"}' },
  ]);
});

test('sends an encoded form unchanged', async () => {
  const requests = installHost();
  const headers = { 'Content-Type': FORM_MEDIA_TYPE };

  await hostHttpClient.request({ method: 'POST', url, headers, data: 'grant_type=refresh_token' });

  expect(requests).toMatchObject([{ headers, body: 'grant_type=refresh_token' }]);
});

test('rejects an error status with its parsed body', async () => {
  installHost({ status: 401, body: '{"code":"unauthenticated"}' });

  await expect(hostHttpClient.request({ url })).rejects.toMatchObject({
    response: { status: 401, data: { code: 'unauthenticated' } },
  });
});

test('resolves with an error status when validateStatus is null', async () => {
  installHost({ status: 429 });

  const response = await hostHttpClient.request({ url, validateStatus: null });

  expect(response.status).toBe(429);
});

test("returns a captive portal's page as text", async () => {
  installHost({ body: '<html></html>' });

  const response = await hostHttpClient.request({ url });

  expect(response.data).toBe('<html></html>');
});

test('rejects when the host reports a timeout', async () => {
  installHost({ errorCode: 'timeout' });

  await expect(hostHttpClient.request({ url })).rejects.toThrow('timeout');
});

test("encodes a URL's illegal characters and keeps its escapes", () => {
  expect(encodeIllegalCharacters('https://a.test/café?fields[]=Due%20date')).toBe(
    'https://a.test/caf%C3%A9?fields%5B%5D=Due%20date',
  );
});
