import { useNavigation } from '@react-navigation/native';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { BackHeader } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { selectIsOnline, selectRider, submitGuess } from '../../store';
import { spacing } from '../../theme';
import { ClueDeck } from './ClueDeck';
import { describePin } from './gameText';
import { GuessMap } from './GuessMap';
import { useAnnouncement } from './useAnnouncement';
import { useGameRoute } from './useGameRoute';

/**
 * The unlocked clues above a map of the whole world, which is never told the route.
 *
 * @param {{ run: import('../../games/types').GameRun, position: import('./GuessMap').GuessPosition }} props
 */
export function GuessView({ run, position }) {
  const { pin } = position;
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { units } = useSelector(selectRider);
  const isOnline = useSelector(selectIsOnline);
  const { clues } = useGameRoute(run.routeId);
  const pinText = pin ? describePin(pin, units) : null;
  useAnnouncement(pinText);

  const footer = (
    <>
      <Text
        variant={pin ? 'strong' : 'body'}
        color={pin ? 'text' : 'secondary'}
        align="center"
        style={styles.pinText}
      >
        {pinText ?? t(isOnline ? 'games.guess.hint' : 'games.guess.offlineHint')}
      </Text>
      <Button
        icon={MapPin}
        label={t('games.guess.submit')}
        isDisabled={!pin}
        onPress={() => dispatch(submitGuess(run.id, pin))}
      />
    </>
  );

  return (
    <Screen
      header={<BackHeader title={t('games.guess.title')} onBack={navigation.goBack} />}
      footer={footer}
    >
      <Card style={styles.clues}>
        {run.clueCount > 0 ? (
          <ClueDeck
            clues={clues.slice(0, run.clueCount)}
            totalCount={clues.length}
            variant="rowTitle"
          />
        ) : (
          <Text color="secondary">{t('games.guess.noClues')}</Text>
        )}
      </Card>
      <GuessMap runId={run.id} position={position} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  clues: { paddingTop: spacing.sm, paddingBottom: spacing.md },
  pinText: { paddingBottom: spacing.xs },
});
