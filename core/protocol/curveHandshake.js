/**
 * The four commands of the CurveZMQ handshake (ZeroMQ RFC 26), as payloads without a header. A step that takes X25519
 * operations is a generator that does one of them for each `next()`. A payload that does not verify gives null.
 */
import * as box from './box.js';
import { areBytesEqual, concatBytes, decodeJson, encodeJson, splitBytes } from './bytes.js';
import { deviceMetadataSchema } from './messages.js';

const { KEY_BYTES } = box;
/** Makes HELLO longer than WELCOME, so that a forged sender address amplifies nothing. */
const HELLO_PADDING_BYTES = 72;
const HELLO_SIGNATURE_BYTES = 64;
export const HELLO_BYTES = HELLO_PADDING_BYTES + KEY_BYTES + HELLO_SIGNATURE_BYTES + box.COUNTED_BOX_OVERHEAD_BYTES;
/** The cookie and the vouch each seal two keys. */
const TWO_KEY_BOX_BYTES = 2 * KEY_BYTES + box.RANDOM_BOX_OVERHEAD_BYTES;

const Label = {
  hello: 'CurveZMQHELLO---',
  welcome: 'WELCOME-',
  cookie: 'COOKIE--',
  initiate: 'CurveZMQINITIATE',
  vouch: 'VOUCH---',
  ready: 'CurveZMQREADY---',
};
const Counter = { hello: 1, initiate: 2, ready: 1 };
export const LAST_HANDSHAKE_COUNTER = Counter.initiate;

/** Client. Returns `{ state, payload }`. */
export function* createHello(serverPublicKey, cipher) {
  const transient = box.deriveKeyPair(box.generateKey(cipher));
  yield;
  const helloKey = box.deriveSharedKey(serverPublicKey, transient.secretKey);
  const signature = box.sealCountedBox(helloKey, Label.hello, Counter.hello, new Uint8Array(HELLO_SIGNATURE_BYTES));
  return {
    state: { serverPublicKey, transient, helloKey },
    payload: concatBytes(new Uint8Array(HELLO_PADDING_BYTES), transient.publicKey, signature),
  };
}

/** Server. Returns `{ state, payload }`; the transient secret key is kept only inside the cookie. */
export function* createWelcome(hello, keyPair, cipher) {
  if (hello.length !== HELLO_BYTES) return null;
  const [, clientTransientKey, signature] = splitBytes(hello, HELLO_PADDING_BYTES, KEY_BYTES);
  const helloKey = box.deriveSharedKey(clientTransientKey, keyPair.secretKey);
  if (!box.openCountedBox(helloKey, Label.hello, signature)) return null;
  yield;
  const transient = box.deriveKeyPair(box.generateKey(cipher));
  const cookieKey = box.generateKey(cipher);
  const cookieContent = concatBytes(clientTransientKey, transient.secretKey);
  const cookie = box.sealRandomBox(cookieKey, Label.cookie, cipher, cookieContent);
  return {
    state: { cookieKey },
    payload: box.sealRandomBox(helloKey, Label.welcome, cipher, concatBytes(transient.publicKey, cookie)),
  };
}

/** Client. Takes no X25519 operation, so a forged WELCOME costs next to nothing. */
export function openWelcome(state, payload) {
  const plaintext = box.openRandomBox(state.helloKey, Label.welcome, payload);
  if (plaintext?.length !== KEY_BYTES + TWO_KEY_BOX_BYTES) return null;
  const [serverTransientKey, cookie] = splitBytes(plaintext, KEY_BYTES);
  return { ...state, serverTransientKey, cookie };
}

/** Client. Returns `{ linkKey, payload }`. */
export function* createInitiate(welcome, keyPair, metadata, cipher) {
  const { serverPublicKey, transient, serverTransientKey, cookie } = welcome;
  const linkKey = box.deriveSharedKey(serverTransientKey, transient.secretKey);
  yield;
  const vouchKey = box.deriveSharedKey(serverTransientKey, keyPair.secretKey);
  const vouch = box.sealRandomBox(vouchKey, Label.vouch, cipher, concatBytes(transient.publicKey, serverPublicKey));
  const plaintext = concatBytes(keyPair.publicKey, vouch, encodeJson(metadata));
  const sealed = box.sealCountedBox(linkKey, Label.initiate, Counter.initiate, plaintext);
  return { linkKey, payload: concatBytes(cookie, sealed) };
}

/** Server. Takes no X25519 operation, so an INITIATE without our cookie costs next to nothing. */
export function openCookie(state, payload) {
  const [cookie, sealed] = splitBytes(payload, TWO_KEY_BOX_BYTES);
  const plaintext = box.openRandomBox(state.cookieKey, Label.cookie, cookie);
  if (!plaintext) return null;
  const [clientTransientKey, transientSecretKey] = splitBytes(plaintext, KEY_BYTES);
  return { clientTransientKey, transientSecretKey, sealed };
}

/** Server. Returns `{ linkKey, clientPublicKey, clientMetadata, payload }` once the client has proved its key. */
export function* createReady({ clientTransientKey, transientSecretKey, sealed }, keyPair, metadata) {
  const linkKey = box.deriveSharedKey(clientTransientKey, transientSecretKey);
  const plaintext = box.openCountedBox(linkKey, Label.initiate, sealed);
  if (!plaintext) return null;
  const [clientPublicKey, vouch, json] = splitBytes(plaintext, KEY_BYTES, TWO_KEY_BOX_BYTES);
  const clientMetadata = decodeJson(json, deviceMetadataSchema);
  if (!clientMetadata) return null;
  yield;
  const vouchedKeys = box.openRandomBox(box.deriveSharedKey(clientPublicKey, transientSecretKey), Label.vouch, vouch);
  if (!vouchedKeys || !areBytesEqual(vouchedKeys, concatBytes(clientTransientKey, keyPair.publicKey))) return null;
  const payload = box.sealCountedBox(linkKey, Label.ready, Counter.ready, encodeJson(metadata));
  return { linkKey, clientPublicKey, clientMetadata, payload };
}

/** Client. Returns the server's metadata. */
export function openReady(linkKey, payload) {
  const plaintext = box.openCountedBox(linkKey, Label.ready, payload);
  return plaintext && decodeJson(plaintext, deviceMetadataSchema);
}
