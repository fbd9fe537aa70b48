/** A handshake that is half done goes first, so that the first of many speakers plays while the others connect. */
export const HandshakePriority = { secondHalf: 0, firstHalf: 1, unknownDevice: 2 };
