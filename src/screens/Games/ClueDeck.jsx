import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/Button';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';

/**
 * One clue at a time, starting with the newest.
 *
 * @param {object} props
 * @param {string[]} props.clues Only those that the rider may see; at least one.
 * @param {number} props.totalCount
 * @param {'rowTitle' | 'heading'} props.variant Of the clue's text.
 */
export function ClueDeck({ clues, totalCount, variant }) {
  const { t } = useTranslation();
  const [index, setIndex] = useState(clues.length - 1);
  return (
    <Stack gap="xs">
      <Row gap="sm">
        <Stack fill>
          <Text variant="eyebrow" color="accent">
            {t('games.secret.clueNumber', { number: index + 1, totalCount })}
          </Text>
        </Stack>
        {clues.length > 1 ? (
          <>
            <IconButton
              variant="secondary"
              icon={ChevronLeft}
              label={t('games.secret.previousClue')}
              isDisabled={index === 0}
              onPress={() => setIndex(index - 1)}
            />
            <IconButton
              variant="secondary"
              icon={ChevronRight}
              label={t('games.secret.nextClue')}
              isDisabled={index === clues.length - 1}
              onPress={() => setIndex(index + 1)}
            />
          </>
        ) : null}
      </Row>
      <Text aria-live="polite" variant={variant}>
        {clues[index]}
      </Text>
    </Stack>
  );
}
