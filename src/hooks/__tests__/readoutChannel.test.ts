import { createReadoutChannel } from '../useReadoutChannel';

jest.useFakeTimers();

function publishEvery10Ms(channel, valueCount) {
  for (let value = 1; value <= valueCount; value++) {
    channel.publish(value);
    jest.advanceTimersByTime(10);
  }
}

it('notifies ten times a second while values arrive faster', () => {
  const channel = createReadoutChannel(0);
  const listener = jest.fn();
  channel.subscribe(listener);
  publishEvery10Ms(channel, 99);
  expect(listener).toHaveBeenCalledTimes(10);
});

it('ends on the last published value', () => {
  const channel = createReadoutChannel(0);
  publishEvery10Ms(channel, 5);
  jest.advanceTimersByTime(100);
  expect(channel.getValue()).toBe(5);
});
