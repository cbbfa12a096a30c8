import { hasHeadphoneOutput } from '../headphoneDevices';

function listIosRoute(category: string) {
  return { currentOutputs: [{ category }], availableOutputs: [{ category }] };
}

function listAndroidDevices(category: string) {
  return { currentOutputs: [], availableOutputs: [{ category: 'Built-in Speaker' }, { category }] };
}

it.each(['Headphones', 'BluetoothA2DPOutput', 'BluetoothLE', 'USBAudio'])(
  'accepts the iOS port %s',
  (category) => expect(hasHeadphoneOutput(listIosRoute(category))).toBe(true),
);

it.each(['Speaker', 'Receiver', 'BluetoothHFP', 'AirPlay', 'CarAudio', 'HDMIOutput', 'LineOut'])(
  'rejects the iOS port %s',
  (category) => expect(hasHeadphoneOutput(listIosRoute(category))).toBe(false),
);

it.each([
  'Wired Headphones',
  'Wired Headset',
  'Bluetooth A2DP',
  'Other (11)',
  'Other (22)',
  'Other (26)',
])('accepts the Android device %s', (category) =>
  expect(hasHeadphoneOutput(listAndroidDevices(category))).toBe(true),
);

it.each(['Built-in Earpiece', 'Bluetooth SCO', 'Other (27)', 'Other (9)'])(
  'rejects the Android device %s',
  (category) => expect(hasHeadphoneOutput(listAndroidDevices(category))).toBe(false),
);
