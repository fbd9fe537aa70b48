import { createDevice } from '@roomchoir/core';

/** Starts the real device on `machine`, and adds its stores and commands to that object. */
export async function startRoom(machine) {
  async function restart() {
    const device = await createDevice(machine.createPorts());
    Object.assign(machine, { device, id: device.stores.identity.getState().id, commands: device.commands });
  }

  await restart();
  return Object.assign(machine, {
    restart,
    close: () => machine.device.close(),
    getState: (storeName) => machine.device.stores[storeName].getState(),
  });
}
