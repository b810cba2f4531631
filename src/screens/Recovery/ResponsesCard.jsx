import { RECOVERY_LIMITS } from '@peakward/training';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { List } from '../../components/ListRow';
import { SectionCard } from '../../components/SectionCard';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { formatSigned } from '../../format';
import { selectPlan } from '../../store';
import { getKindColor, spacing } from '../../theme';

const KIND_BY_RIDE_TYPE = { hard: 'vo2', long: 'long', easy: 'recovery' };
/** A smaller fall in HRV is within the noise of a night's measurement. */
const NOTABLE_HRV_CHANGE_PCT = -3;

function findTitleKey(responses) {
  const measured = responses.filter(({ hrvChangePct }) => hrvChangePct !== null);
  if (measured.length === 0) return 'unknown';
  const [costliest] = measured.sort((left, right) => left.hrvChangePct - right.hrvChangePct);
  return costliest.hrvChangePct <= NOTABLE_HRV_CHANGE_PCT ? costliest.rideType : 'none';
}

/**
 * How the mornings after hard, long and easy sessions of the plan's sport differ from the norm.
 *
 * @param {{ responses: import('../../api').Schemas['RecoveryResponse'][] }} props
 */
export function ResponsesCard({ responses }) {
  const { t } = useTranslation();
  const { sport } = useSelector(selectPlan).settings;
  const sportResponses = responses.filter((response) => response.sport === sport);
  return (
    <SectionCard
      eyebrow={t('recovery.responses.eyebrow')}
      title={t(`recovery.responses.titles.${findTitleKey(sportResponses)}`)}
      body={t('recovery.responses.body')}
    >
      <List>
        {sportResponses.map((response) => (
          <ResponseRow key={response.rideType} response={response} />
        ))}
      </List>
    </SectionCard>
  );
}

function ResponseRow({ response }) {
  const { t } = useTranslation();
  const { sport, rideType, rideCount, hrvChangePct, restingHrChangeBpm } = response;
  const missingCount = RECOVERY_LIMITS.minResponseRideCount - rideCount;
  const backgroundColor = getKindColor(KIND_BY_RIDE_TYPE[rideType]);
  return (
    <Row accessible gap="md" style={styles.row}>
      <View style={[styles.bar, { backgroundColor }]} />
      <Stack fill>
        <Text variant="rowTitle">{t(`recovery.responses.types.${rideType}`)}</Text>
        <Text variant="caption" color="secondary">
          {t(`recovery.responses.counts.${sport}`, { count: rideCount })}
        </Text>
      </Stack>
      {missingCount > 0 ? (
        <Text variant="caption" color="secondary">
          {t('recovery.responses.needsMore', { count: missingCount })}
        </Text>
      ) : (
        <>
          <Change measure="hrvMs" valueKey="common.pct" change={hrvChangePct} />
          <Change measure="restingHr" valueKey="common.bpm" change={restingHrChangeBpm} />
        </>
      )}
    </Row>
  );
}

function Change({ measure, valueKey, change }) {
  const { t } = useTranslation();
  return (
    <Stack style={styles.change}>
      <Text variant="rowTitle" align="right">
        {change === null ? t('recovery.noValue') : t(valueKey, { value: formatSigned(change) })}
      </Text>
      <Text variant="caption" color="secondary" align="right">
        {t(`recovery.measures.${measure}.name`)}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
  bar: { width: 4, height: 36, borderRadius: 2 },
  change: { minWidth: 64 },
});
