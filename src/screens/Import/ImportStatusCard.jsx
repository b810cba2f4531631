import { useTranslation } from 'react-i18next';
import { HeroCard } from '../../components/Card';
import { ProgressBar } from '../../components/ProgressBar';
import { Stack } from '../../components/Stack';
import { Stat, StatRow } from '../../components/Stat';
import { Text } from '../../components/Text';
import { formatNumber } from '../../format';

const COLOR_BY_OUTCOME = { imported: 'good', merged: 'text', failed: 'caution' };

// Uploading and reading each count as half of a file's progress.
function getShare({ status, uploadedShare, totalCount, results }) {
  if (status === 'finished') return 1;
  if (status === 'waiting' || status === 'uploading') return uploadedShare / 2;
  return 0.5 + (totalCount ? results.length / totalCount / 2 : 0);
}

/**
 * How far a batch has come, and its totals.
 *
 * @param {{ imports: import('../../store/importSlice').FileImport[] }} props
 */
export function ImportStatusCard({ imports }) {
  const { t } = useTranslation();
  const current = imports.find(({ status }) => status !== 'finished');
  const share = imports.reduce((sum, entry) => sum + getShare(entry), 0) / imports.length;
  const results = imports.flatMap((entry) => entry.results);

  return (
    <HeroCard>
      <Stack gap="sm" aria-live="polite">
        <Text role="heading" variant="headline">
          {current ? t('import.running', { pct: Math.floor(share * 100) }) : t('import.finished')}
        </Text>
        {current ? (
          <>
            <ProgressBar share={share} />
            <Text variant="caption" color="secondary" numberOfLines={1}>
              {current.fileName}
            </Text>
          </>
        ) : null}
      </Stack>
      <StatRow>
        {Object.entries(COLOR_BY_OUTCOME).map(([outcome, color]) => {
          const count = results.filter((result) => result.outcome === outcome).length;
          return (
            <Stat
              key={outcome}
              label={t(`import.outcomes.${outcome}`)}
              value={formatNumber(count)}
              color={count > 0 ? color : undefined}
            />
          );
        })}
      </StatRow>
    </HeroCard>
  );
}
