import { createHttpTransport } from '../createHttpTransport';

const REQUEST = { method: 'GET', path: '/health', token: null };

it('fails a request, and not the launch, when the address is missing', async () => {
  const transport = createHttpTransport(undefined);
  await expect(transport.sendRequest(REQUEST)).rejects.toThrow('EXPO_PUBLIC_API_URL');
});

it('ignores a trailing slash in the address', async () => {
  const fetch = jest.spyOn(globalThis, 'fetch').mockResolvedValue(new Response('{}'));
  await createHttpTransport('https://api.example.com/').sendRequest(REQUEST);
  expect(fetch.mock.lastCall[0]).toBe('https://api.example.com/health');
});
