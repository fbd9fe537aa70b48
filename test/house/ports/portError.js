export const createPortError = (code) => Object.assign(new Error(`The simulated port failed with ${code}.`), { code });
