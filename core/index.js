export { createPcmRing } from './audio/pcmRing.js';
export { createDevice } from './createDevice.js';
export { parseTypedEndpoint } from './model/endpoint.js';
export * from './model/limits.js';
export * from './model/schemas.js';
export { parseTypedInteger } from './model/typedNumber.js';
export { loadIdentity } from './peers/identity.js';
