import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Button } from '../../components/Button';
import { BackHeader } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { SectionCard } from '../../components/SectionCard';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useServices } from '../../platform/services';
import { selectRider } from '../../store';
import { radii, useTheme } from '../../theme';
import { describePin, describeSize } from './gameText';
import { RouteProfile } from './RouteProfile';
import { RunResult } from './RunResult';
import { useAnnouncement } from './useAnnouncement';
import { useGameRoute } from './useGameRoute';

/**
 * The true place of a Secret Stage, the distance to the pin, and the score.
 *
 * @param {{ run: import('../../games/types').GameRun }} props
 */
export function RevealView({ run }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const { RouteMap } = useServices();
  const { units } = useSelector(selectRider);
  const route = useGameRoute(run.routeId);
  const pin = { latitude: run.guessLat, longitude: run.guessLon };
  const markers = [
    { id: 'guess', coordinate: pin, color: colors.button, label: t('games.reveal.yourPin') },
    { id: 'answer', coordinate: route.location, color: colors.good, label: route.name },
  ];
  useAnnouncement(t('games.reveal.announcement', { name: route.name, count: run.score }));

  return (
    <Screen
      header={<BackHeader title={t('games.reveal.title')} onBack={navigation.goBack} />}
      footer={<Button label={t('common.continue')} onPress={navigation.goBack} />}
    >
      <RunResult run={run} />
      <SectionCard eyebrow={t('games.reveal.yourPin')} body={describePin(pin, units)}>
        <View
          role="img"
          aria-label={t('games.reveal.map', { name: route.name })}
          style={styles.map}
        >
          <RouteMap coordinates={[pin, route.location]} color={colors.muted} markers={markers} />
        </View>
      </SectionCard>
      <SectionCard
        eyebrow={t('games.reveal.road')}
        title={describeSize(route, units)}
        body={route.summary}
      >
        <View style={styles.profile}>
          <RouteProfile route={route} />
        </View>
      </SectionCard>
      <SectionCard eyebrow={t('games.reveal.clues')}>
        {route.clues.map((clue, index) => (
          <Row key={clue} gap="md" align="flex-start">
            <Text variant="strong" color="accent" style={styles.clueNumber}>
              {index + 1}
            </Text>
            <Stack fill>
              <Text>{clue}</Text>
            </Stack>
          </Row>
        ))}
      </SectionCard>
    </Screen>
  );
}

const styles = StyleSheet.create({
  map: { height: 220, overflow: 'hidden', borderRadius: radii.row },
  profile: { height: 80 },
  clueNumber: { minWidth: 12 },
});
