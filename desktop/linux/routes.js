import { MAX_NAME_LENGTH, normalizeName } from '@roomchoir/core';

const BLUETOOTH_SINK_PATTERN = /^bluez_\w+\.((?:[0-9a-f]{2}[_:]){5}[0-9a-f]{2})/i;
const WIRED_PORT_PATTERN = /headphone|headset|line|hdmi|displayport|iec958|spdif/i;

function getKeyAndKind({ name, bus, port }) {
  const bluetoothAddress = BLUETOOTH_SINK_PATTERN.exec(name)?.[1];
  // Android writes addresses this way too, so a restored profile finds its speaker.
  if (bluetoothAddress) return { key: bluetoothAddress.replaceAll('_', ':').toUpperCase(), kind: 'bluetooth' };
  const kind = bus === 'usb' || WIRED_PORT_PATTERN.test(port?.name ?? name) ? 'wired' : 'builtin';
  return { key: kind, kind };
}

export function getSinkRoute(sink) {
  const label = normalizeName(sink.description || sink.name).slice(0, MAX_NAME_LENGTH);
  return { ...getKeyAndKind(sink), label: label.trim() };
}
