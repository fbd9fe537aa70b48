/** Returns `addItem(item)`. The items added before `schedule` calls back go to one `onBatch(items)`, in order. */
export function createBatcher(schedule, onBatch) {
  const items = [];
  return function addItem(item) {
    if (items.length === 0) schedule(() => onBatch(items.splice(0)));
    items.push(item);
  };
}
