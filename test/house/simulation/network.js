import { createNetworkPath } from './networkPath.js';

function addToSet(set, item) {
  set.add(item);
  return () => set.delete(item);
}

/** The access point: routes datagrams between network interfaces. */
export function createNetwork({ scheduler, random, conditions: initialConditions }) {
  const interfaces = [];
  const pathsBySender = new Map();
  const taps = new Set();
  const filters = new Set();
  let conditions = initialConditions;
  let isMulticastEnabled = true;

  function getPath(sender, receiver) {
    const paths = pathsBySender.get(sender);
    if (!paths.has(receiver)) {
      // Both directions stall together.
      const stallPhaseUs = random.fork([sender.name, receiver.name].sort().join()).getUniform(0, 1e9);
      paths.set(receiver, createNetworkPath(random.fork(`${sender.name}>${receiver.name}`), stallPhaseUs));
    }
    return paths.get(receiver);
  }

  function getConditions(sender, receiver) {
    const hasOverrides = sender.getConditions() !== null || receiver.getConditions() !== null;
    return hasOverrides ? { ...conditions, ...sender.getConditions(), ...receiver.getConditions() } : conditions;
  }

  const findInterface = (address) => interfaces.find((candidate) => candidate.hasRoutedAddress(address));

  function transmit(sender, { bytes, from, to }) {
    const receiver = findInterface(to.address);
    const trueTimeUs = scheduler.getTimeUs();
    const datagram = { bytes, from, to, fromName: sender.name, toName: receiver?.name ?? null, trueTimeUs };
    for (const tap of taps) tap(datagram);
    if (!receiver || !sender.isOnline()) return;
    for (const filter of filters) if (!filter(datagram)) return;

    const pathConditions = getConditions(sender, receiver);
    if (bytes.length > pathConditions.maxDatagramBytes) return;
    const sendUs = Math.max(trueTimeUs, sender.getStallEndUs(), receiver.getStallEndUs());
    for (const arrivalUs of getPath(sender, receiver).getArrivalTimesUs(pathConditions, sendUs)) {
      scheduler.scheduleAt(arrivalUs, () => receiver.receive(datagram));
    }
  }

  /** Multicast DNS: `announcer` and every other published interface learn of each other, and it hears itself. */
  function exchangeServices(announcer) {
    if (!isMulticastEnabled || !announcer.isPublishing()) return;
    for (const other of interfaces.filter((candidate) => candidate.isPublishing())) {
      other.receiveService(announcer.getService());
      if (other !== announcer) announcer.receiveService(other.getService());
    }
  }

  function addInterface(networkInterface) {
    interfaces.push(networkInterface);
    pathsBySender.set(networkInterface, new Map());
  }

  const controls = {
    setConditions(changes) {
      conditions = { ...conditions, ...changes };
    },
    setMulticast(isEnabled) {
      isMulticastEnabled = isEnabled;
      interfaces.forEach(exchangeServices);
    },
    addTap: (tap) => addToSet(taps, tap),
    addFilter: (filter) => addToSet(filters, filter),
    inject: (datagram) => scheduler.scheduleAfter(0, () => findInterface(datagram.to.address)?.receive(datagram)),
  };

  return { addInterface, transmit, exchangeServices, controls };
}
