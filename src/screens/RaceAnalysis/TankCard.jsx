import { useTranslation } from 'react-i18next';
import { SectionCard } from '../../components/SectionCard';
import { Row } from '../../components/Stack';
import { Stat } from '../../components/Stat';
import { Text } from '../../components/Text';
import { formatClock, formatNumber } from '../../format';

const TITLE_KEY_BY_LOWEST_PCT = { 0: 'emptied', 100: 'untouched' };

/**
 * How low the energy tank went, and the model behind it.
 *
 * @param {{ tank: NonNullable<import('./analysisText').RaceAnalysis['tank']> }} props
 */
export function TankCard({ tank }) {
  const { t } = useTranslation();
  const { lowestPct, lowestAtS, criticalPowerW, capacityJ, isEstimated } = tank;
  return (
    <SectionCard
      eyebrow={t('races.analysis.tank.title')}
      title={t(`races.analysis.tank.${TITLE_KEY_BY_LOWEST_PCT[lowestPct] ?? 'lowest'}`, {
        pct: lowestPct,
        time: formatClock(lowestAtS),
      })}
      body={t('races.analysis.tank.body')}
    >
      <Row gap="xxl" wrap>
        <Stat label={t('races.analysis.tank.criticalPower')} value={formatNumber(criticalPowerW)} />
        <Stat label={t('races.analysis.tank.capacity')} value={(capacityJ / 1000).toFixed(1)} />
      </Row>
      <Text variant="caption" color="secondary">
        {t(isEstimated ? 'races.analysis.tank.estimated' : 'races.analysis.tank.fitted')}
      </Text>
    </SectionCard>
  );
}
