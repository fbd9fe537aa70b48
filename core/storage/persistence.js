import { decodeDocument, encodeDocument, getFieldNames, STORAGE_VERSION } from './documentCodec.js';
import { DOCUMENTS } from './documents.js';
import { createDocumentWriter } from './documentWriter.js';

/**
 * Resolves to the document's valid `state`, and to the `key` under which this release may write it. An item of a newer
 * version is read as far as it is understood and never written: our changes go to an item beside it.
 */
async function readDocument(storage, document, key = document.key) {
  const text = (await storage.getItem(key)) ?? null;
  if (text === null) return { key, text, state: {}, isDamaged: false };
  const { state, isNewer, isDamaged } = decodeDocument(document, text);
  if (!isNewer) return { key, text, state, isDamaged };
  const own = await readDocument(storage, document, `${key}.v${STORAGE_VERSION}`);
  return { ...own, state: { ...state, ...own.state } };
}

async function persistDocument(context, document) {
  const { storage } = context.ports;
  const store = context.stores[document.storeName];
  const fieldNames = getFieldNames(document);
  const [reading] = await Promise.allSettled([readDocument(storage, document)]);
  const isDamaged = reading.value?.isDamaged ?? true;
  let key = isDamaged ? null : reading.value.key;

  /** Copies an item that was damaged or unreadable at start-up, and resolves to its key, which may then be written. */
  async function backUpDamagedItem() {
    const item = reading.value ?? (await readDocument(storage, document));
    if (item.text !== null) await storage.setItem(`${item.key}.damaged`, item.text);
    return item.key;
  }

  const writer = createDocumentWriter(context, async () => {
    key ??= await backUpDamagedItem();
    await storage.setItem(key, encodeDocument(document, store.getState()));
  });

  if (reading.value) store.setState(reading.value.state);
  if (reading.value?.isDamaged) writer.markDirty();
  store.subscribe((state, previous) => {
    if (fieldNames.some((field) => state[field] !== previous[field])) writer.markDirty();
  });
  return { flush: writer.flush, isDamaged };
}

/** Loads the stored documents into their stores, and from then on saves each one whenever its fields change. */
export async function startPersistence(context) {
  const documents = await Promise.all(DOCUMENTS.map((document) => persistDocument(context, document)));
  return {
    wasDamaged: documents.some((document) => document.isDamaged),
    flush: () => Promise.all(documents.map((document) => document.flush())),
  };
}
