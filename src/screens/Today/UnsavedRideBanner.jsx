import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ErrorText } from '../../components/ErrorText';
import { Row } from '../../components/Stack';
import { useSportTranslation } from '../../hooks/useSportTranslation';

/**
 * A recording that only this phone holds. Its children are the buttons that keep it.
 *
 * @param {{ sport?: import('@peakward/training').Sport, hasFailed: boolean, onDiscard: () => void,
 *   children: import('react').ReactNode }} props Other props go to `Banner`.
 */
export function UnsavedRideBanner({ sport, hasFailed, onDiscard, children, ...bannerProps }) {
  const { t } = useSportTranslation(sport);
  return (
    <Banner {...bannerProps}>
      <Row gap="sm" wrap>
        {children}
        <Button
          fill
          isCompact
          variant="raised"
          label={t('indoor.end.discard')}
          onPress={onDiscard}
        />
      </Row>
      {hasFailed ? <ErrorText>{t('indoor.end.storageFailed')}</ErrorText> : null}
    </Banner>
  );
}
