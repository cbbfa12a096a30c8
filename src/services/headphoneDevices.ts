interface AudioDevice {
  category: string;
}

export interface OutputDevices {
  availableOutputs: readonly AudioDevice[];
  currentOutputs: readonly AudioDevice[];
}

/** Bluetooth and USB speakers report the same categories as headphones, so they pass too. */
const STEREO_HEADPHONE_CATEGORIES = new Set([
  // iOS port types
  'Headphones',
  'BluetoothA2DPOutput',
  'BluetoothLE',
  'USBAudio',
  // Android device types
  'Wired Headphones',
  'Wired Headset',
  'Bluetooth A2DP',
  'Other (11)', // TYPE_USB_DEVICE
  'Other (22)', // TYPE_USB_HEADSET
  'Other (26)', // TYPE_BLE_HEADSET
]);

/** iOS reports the active route. Android reports none, and routes media to any connected headset. */
export function hasHeadphoneOutput({ availableOutputs, currentOutputs }: OutputDevices): boolean {
  const outputs = currentOutputs.length > 0 ? currentOutputs : availableOutputs;
  return outputs.some(({ category }) => STEREO_HEADPHONE_CATEGORIES.has(category));
}
