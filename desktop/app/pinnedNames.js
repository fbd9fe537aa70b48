import { deviceIdSchema } from '@roomchoir/core';
import { z } from 'zod';

const STORAGE_KEY = 'pinnedNames';
const VERSION = 1;
const documentSchema = z.object({ version: z.literal(VERSION), pins: z.array(z.tuple([z.string(), deviceIdSchema])) });

async function readPins(storage, onError) {
  const text = await storage.getItem(STORAGE_KEY);
  try {
    return text === null ? [] : documentSchema.parse(JSON.parse(text)).pins;
  } catch (cause) {
    await storage.setItem(`${STORAGE_KEY}.damaged`, text);
    await storage.removeItem(STORAGE_KEY);
    onError(new Error(`The stored document ${STORAGE_KEY} is damaged, and was set aside`, { cause }));
    return [];
  }
}

/** The device id to which each shared name belongs, so that a stranger gets no audio by taking a speaker's name. */
export async function loadPinnedNames({ storage, onError }) {
  const idsByName = new Map(await readPins(storage, onError));
  const savePins = () =>
    storage.setItem(STORAGE_KEY, JSON.stringify({ version: VERSION, pins: [...idsByName] })).catch(onError);

  return {
    getId: (name) => idsByName.get(name),
    pinName(name, id) {
      if (idsByName.get(name) === id) return;
      idsByName.set(name, id);
      savePins();
    },
  };
}
