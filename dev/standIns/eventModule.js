import { EventEmitter } from 'eventemitter3';

/** The event half of an Expo module: `addListener` returns a subscription. */
export function createEventModule() {
  const emitter = new EventEmitter();

  function addListener(eventName, listener) {
    emitter.on(eventName, listener);
    return { remove: () => emitter.off(eventName, listener) };
  }

  return { addListener, emit: (eventName, payload = {}) => emitter.emit(eventName, payload) };
}
