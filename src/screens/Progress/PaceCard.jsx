import { calculateTargetPace } from '@peakward/training';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { describeEffort } from '../../coach';
import { Button } from '../../components/Button';
import { SectionCard } from '../../components/SectionCard';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { formatPace } from '../../format';
import { PCT_BY_TRAINING_PACE } from '../../plan/trainingPaces';
import { selectRider } from '../../store';
import { getZoneColor } from '../../theme';

/** The runner's training paces, and the way to change them. */
export function PaceCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { thresholdPaceSPerKm, units } = useSelector(selectRider);
  const renderButton = (label) => (
    <Button isCompact variant="tinted" label={label} onPress={() => navigation.navigate('Pace')} />
  );

  if (!thresholdPaceSPerKm) {
    return (
      <SectionCard
        eyebrow={t('running.paces.title')}
        title={t('running.paces.missingTitle')}
        body={t('running.paces.missingBody')}
      >
        {renderButton(t('athlete.prompts.pace.action'))}
      </SectionCard>
    );
  }

  return (
    <SectionCard eyebrow={t('running.paces.title')}>
      {Object.entries(PCT_BY_TRAINING_PACE).map(([name, pct]) => (
        <Row key={name} accessible gap="md">
          <View style={[styles.bar, { backgroundColor: getZoneColor(pct, 'run') }]} />
          <Stack fill>
            <Text variant="strong">{t(`running.paces.${name}`)}</Text>
            <Text variant="caption" color="secondary">
              {describeEffort(pct, 'run')}
            </Text>
          </Stack>
          <Text variant="rowTitle">
            {formatPace(calculateTargetPace(pct, thresholdPaceSPerKm), units)}
          </Text>
        </Row>
      ))}
      {renderButton(t('running.paces.edit'))}
    </SectionCard>
  );
}

const styles = StyleSheet.create({ bar: { width: 4, alignSelf: 'stretch', borderRadius: 2 } });
