import { randomBytes } from 'node:crypto';
import { createSocket } from 'node:dgram';
import { isIPv4 } from 'node:net';

import { SERVICE_TYPE } from '@roomchoir/core';
import { Bonjour } from 'bonjour-service';

import { isLoopbackAddress } from './network.js';

const MDNS_GROUP = '224.0.0.251';
const MDNS_PORT = 5353;
const SERVICE = { type: SERVICE_TYPE, protocol: 'udp' };
/** RFC 6762, section 5.2: queries start one second apart, and the interval at least doubles. */
const FIRST_QUERY_INTERVAL_MS = 1000;
const MAX_QUERY_INTERVAL_MS = 64_000;

/** Each query has a new browser, because a browser reports a service once and misses a change of its address. */
function browseRepeatedly(bonjour, onFound) {
  let browser;
  let timer;

  function sendQuery(intervalMs) {
    browser?.stop();
    browser = bonjour.find(SERVICE, onFound);
    timer = setTimeout(sendQuery, intervalMs, Math.min(2 * intervalMs, MAX_QUERY_INTERVAL_MS));
  }

  sendQuery(FIRST_QUERY_INTERVAL_MS);
  return () => {
    clearTimeout(timer);
    browser.stop();
  };
}

/** Publishes and browses on the interface that has `localAddress`. Returns a function that stops both. */
function startOnAddress(localAddress, { id, port, onService, onError }) {
  // The socket is bound here because bonjour-service has no handler for a bind error of its own socket.
  const socket = createSocket({ type: 'udp4', reuseAddr: true });
  let stop = () => socket.close();

  function reportService({ txt, referer, addresses, port: servicePort }) {
    const isReachable = (address) => isIPv4(address) && isLoopbackAddress(address) === isLoopbackAddress(localAddress);
    if (typeof txt?.id !== 'string' || !isReachable(referer.address)) return;
    const uniqueAddresses = [...new Set([referer.address, ...addresses.filter(isReachable)])];
    onService({ id: txt.id, addresses: uniqueAddresses, port: servicePort });
  }

  function startBonjour() {
    socket.addMembership(MDNS_GROUP, localAddress);
    socket.setMulticastInterface(localAddress);
    socket.setMulticastTTL(255);
    const bonjour = new Bonjour({ socket, bind: false }, onError);
    // A random name cannot conflict, which saves the second that probing takes.
    const name = `roomchoir-${randomBytes(6).toString('hex')}`;
    bonjour.publish({ ...SERVICE, name, host: `${name}.local`, port, txt: { id }, probe: false, disableIPv6: true });
    const stopBrowsing = browseRepeatedly(bonjour, reportService);
    stop = () => {
      stopBrowsing();
      bonjour.unpublishAll(() => bonjour.destroy());
    };
  }

  socket.on('error', onError);
  socket.bind(MDNS_PORT, () => {
    try {
      startBonjour();
    } catch (error) {
      onError(error);
    }
  });
  return () => stop();
}

export function createDiscoveryPort({ network, onError }) {
  let stopFunctions = [];

  function stop() {
    stopFunctions.forEach((stopOnAddress) => stopOnAddress());
    stopFunctions = [];
  }

  function start({ id, port }, onService) {
    stop();
    const { addresses } = network.getState();
    stopFunctions = addresses.map((address) => startOnAddress(address, { id, port, onService, onError }));
  }

  return { start, stop };
}
