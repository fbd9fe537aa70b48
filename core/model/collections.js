/** Sets `key` as the newest entry of `map`, and evicts the oldest entry beyond `maxSize`. */
export function setBounded(map, key, value, maxSize) {
  map.delete(key);
  map.set(key, value);
  if (map.size > maxSize) map.delete(map.keys().next().value);
}

export const omitKey = (record, key) => Object.fromEntries(Object.entries(record).filter(([other]) => other !== key));

export const pickKeys = (record, keys) =>
  Object.fromEntries(Object.entries(record).filter(([key]) => keys.includes(key)));
