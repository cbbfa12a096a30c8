import { subscribeToLiveEvents } from '../subscribeToLiveEvents';

function subscribe() {
  const sockets = [];
  const transport = {
    openSocket(_path, handlers) {
      sockets.push({ ...handlers, send: jest.fn(), close: jest.fn() });
      return sockets.at(-1);
    },
  };
  const handlers = { onConnect: jest.fn(), onEvent: jest.fn(), onUnauthenticated: jest.fn() };
  return { sockets, handlers, unsubscribe: subscribeToLiveEvents(transport, 'token', handlers) };
}

/** Closes the latest socket, and returns the fake time until the next one opens. */
function measureReconnectDelay(sockets) {
  const closedAtMs = Date.now();
  sockets.at(-1).onClose(1006);
  jest.advanceTimersToNextTimer();
  return Date.now() - closedAtMs;
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(1);
});

afterEach(() => jest.restoreAllMocks());

it('sends the token as the first message', () => {
  const { sockets } = subscribe();
  sockets[0].onOpen();
  expect(sockets[0].send.mock.calls).toEqual([['{"token":"token"}']]);
});

it('doubles the reconnection delay up to 30 s', () => {
  const { sockets } = subscribe();
  const delaysMs = Array.from({ length: 7 }, () => measureReconnectDelay(sockets));
  expect(delaysMs).toEqual([1000, 2000, 4000, 8000, 16_000, 30_000, 30_000]);
});

it('resets the delay after a lasting connection', () => {
  const { sockets } = subscribe();
  measureReconnectDelay(sockets);
  jest.advanceTimersByTime(60_000);
  expect(measureReconnectDelay(sockets)).toBe(1000);
});

it('does not reconnect after the token is rejected', () => {
  const { sockets, handlers } = subscribe();
  sockets[0].onClose(4401);
  jest.runAllTimers();
  expect(handlers.onUnauthenticated).toHaveBeenCalledTimes(1);
  expect(sockets).toHaveLength(1);
});

it('cancels a pending reconnection on unsubscribe', () => {
  const { sockets, unsubscribe } = subscribe();
  sockets[0].onClose(1006);
  unsubscribe();
  jest.runAllTimers();
  expect(sockets).toHaveLength(1);
});

it('ignores a message of an unknown type', () => {
  const { sockets, handlers } = subscribe();
  sockets[0].onMessage('{"type":"edited"}');
  expect(handlers.onEvent).not.toHaveBeenCalled();
});
