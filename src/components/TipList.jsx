import { useTranslation } from 'react-i18next';
import { List, ListRow } from './ListRow';

/**
 * Rows of an icon, a title and a sentence.
 *
 * @param {object} props
 * @param {string} props.textKey Of translations that have a `title` and a `body` for each tip.
 * @param {Record<string, import('react').ComponentType>} props.iconByTip In the order of the rows.
 * @param {Record<string, unknown>} [props.values] Interpolated into the translations.
 */
export function TipList({ textKey, iconByTip, values }) {
  const { t } = useTranslation();
  return (
    <List>
      {Object.entries(iconByTip).map(([tip, icon]) => (
        <ListRow
          key={tip}
          icon={icon}
          title={t(`${textKey}.${tip}.title`, values)}
          subtitle={t(`${textKey}.${tip}.body`, values)}
        />
      ))}
    </List>
  );
}
