import { BIKE_MASS_KG } from '@peakward/training';
import { FlashList } from '@shopify/flash-list';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';
import { BackHeader } from '../../components/Header';
import { Headline } from '../../components/Headline';
import { Icon } from '../../components/Icon';
import { Screen } from '../../components/Screen';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { formatDuration } from '../../format';
import { estimateMeanPowerW } from '../../games/describeSecond';
import { estimateRouteS } from '../../games/road';
import { GAME_ROUTES } from '../../games/routes';
import { RoutePicture } from '../../games/routes/RoutePicture';
import { getRiderMassKg } from '../../recording/targets';
import { selectSessionById, selectUser } from '../../store';
import { createStylesHook, radii, shadows, spacing } from '../../theme';
import { BestScoreBadge } from './BestScoreBadge';
import { describeLocation, describeSize } from './gameText';
import { RouteProfile } from './RouteProfile';

const ESTIMATE_STEP_S = 300;

/**
 * The routes of Explore, each with the time that it takes at the watts of the coming ride.
 *
 * @param {{ navigation: object, route: { params: { sessionId?: string, routeId: string } } }} props
 */
export function RoutePickerScreen({ navigation, route: { params } }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const user = useSelector(selectUser);
  const session = useSelector((state) => selectSessionById(state, params.sessionId));
  const rider = {
    powerW: estimateMeanPowerW(user, session?.intervals ?? []),
    massKg: getRiderMassKg(user) + BIKE_MASS_KG,
  };
  const body = session
    ? t('games.routes.sessionBody', { duration: formatDuration(session.durationS) })
    : t('games.routes.freeRideBody');

  const renderRoute = ({ item: route }) => (
    <RouteOption
      route={route}
      units={user.units}
      estimatedS={estimateRouteS(route, rider)}
      isSelected={route.id === params.routeId}
      onSelect={() => navigation.popTo('RideSetup', { ...params, routeId: route.id })}
    />
  );

  return (
    <Screen
      hasOwnList
      header={<BackHeader title={t('games.modes.explore')} onBack={navigation.goBack} />}
    >
      <FlashList
        role="radiogroup"
        data={GAME_ROUTES}
        keyExtractor={({ id }) => id}
        renderItem={renderRoute}
        ListHeaderComponent={<Headline titleKey="games.routes.headline" body={body} />}
        contentContainerStyle={{ ...styles.list, paddingBottom: insets.bottom + spacing.lg }}
      />
    </Screen>
  );
}

function RouteOption({ route, units, estimatedS, isSelected, onSelect }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const duration = formatDuration(Math.ceil(estimatedS / ESTIMATE_STEP_S) * ESTIMATE_STEP_S);
  return (
    <Touchable role="radio" aria-checked={isSelected} onPress={onSelect} style={styles.card}>
      <View aria-hidden style={styles.picture}>
        <RoutePicture picture={route.pictures[0]} />
      </View>
      <Stack gap="sm" style={styles.body}>
        <Row gap="sm">
          <Stack fill>
            <Text variant="heading">{route.name}</Text>
            <Text variant="caption" color="secondary">
              {describeLocation(route)}
            </Text>
          </Stack>
          {isSelected ? <Icon glyph={CircleCheck} color="accent" size={26} /> : null}
        </Row>
        <Row gap="md" align="flex-end">
          <Stack gap="xs" style={styles.figures}>
            <Text variant="strong">{describeSize(route, units)}</Text>
            <Text variant="caption" color="secondary">
              {t('games.routes.estimate', { duration })}
            </Text>
            <BestScoreBadge mode="explore" routeId={route.id} />
          </Stack>
          <View style={styles.profile}>
            <RouteProfile route={route} />
          </View>
        </Row>
      </Stack>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  list: { paddingHorizontal: spacing.lg },
  card: {
    marginTop: spacing.lg,
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  picture: { aspectRatio: 1.9 },
  body: { padding: spacing.lg, paddingTop: spacing.md },
  figures: { flexShrink: 1, alignItems: 'flex-start' },
  profile: { flex: 1, minWidth: 80, height: 60 },
}));
