import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';

const PAGE_SIZE = 20;

/**
 * The first items of a list, and a button for more, so that what follows stays within reach.
 *
 * @template Item
 * @param {{ items: Item[], initialCount: number, renderItem: (item: Item) => import('react').ReactNode }} props
 */
export function ShortList({ items, initialCount, renderItem }) {
  const { t } = useTranslation();
  const [shownCount, setShownCount] = useState(initialCount);
  const nextCount = Math.min(PAGE_SIZE, items.length - shownCount);
  return (
    <>
      {items.slice(0, shownCount).map(renderItem)}
      {nextCount > 0 ? (
        <Button
          isCompact
          variant="plain"
          label={t('races.showMore', { count: nextCount })}
          onPress={() => setShownCount(shownCount + nextCount)}
        />
      ) : null}
    </>
  );
}
