import { useTranslation } from 'react-i18next';

import { Card, Text } from '../ui';

/** A card with a row for each item, sorted by `getName(item)`, or `emptyMessage` when there are none. */
export function SavedList({ items, getName, renderRow, emptyMessage }) {
  const { i18n } = useTranslation();

  if (items.length === 0) {
    return (
      <Card>
        <Text variant="caption" tone="secondary">
          {emptyMessage}
        </Text>
      </Card>
    );
  }

  const sortedItems = [...items].sort((first, second) => getName(first).localeCompare(getName(second), i18n.language));
  return <Card isList>{sortedItems.map(renderRow)}</Card>;
}
