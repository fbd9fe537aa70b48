export { createPcmRing } from './audio/pcmRing.js';
export * from './model/limits.js';
export * from './model/schemas.js';
export { parseTypedInteger } from './model/typedNumber.js';
