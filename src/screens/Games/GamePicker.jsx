import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Gauge from 'lucide-react-native/icons/gauge';
import MapPin from 'lucide-react-native/icons/map-pin';
import Mountain from 'lucide-react-native/icons/mountain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { findGameRoute } from '../../games/routes';
import { RoutePicture } from '../../games/routes/RoutePicture';
import { useServices } from '../../platform/services';
import { selectRider } from '../../store';
import { createStylesHook, radii, spacing } from '../../theme';
import { BestScoreBadge } from './BestScoreBadge';
import { describeSize } from './gameText';
import { SecretArtwork } from './SecretArtwork';

const ICON_BY_MODE = { none: Gauge, secret: MapPin, explore: Mountain };

/**
 * The choice of a game before an indoor ride.
 *
 * @param {object} props
 * @param {keyof typeof ICON_BY_MODE} props.mode
 * @param {string} props.routeId For Explore.
 * @param {(mode: keyof typeof ICON_BY_MODE) => void} props.onChange
 * @param {() => void} props.onPickRoute
 */
export function GamePicker({ mode, routeId, onChange, onPickRoute }) {
  const { t } = useTranslation();
  return (
    <Card>
      <Text role="heading" variant="eyebrow" color="secondary">
        {t('games.picker.title')}
      </Text>
      <Row role="radiogroup" aria-label={t('games.picker.title')} gap="sm" align="stretch">
        {Object.keys(ICON_BY_MODE).map((option) => (
          <ModeOption key={option} mode={option} isSelected={option === mode} onSelect={onChange} />
        ))}
      </Row>
      {mode === 'secret' ? <SecretRow /> : null}
      {mode === 'explore' ? (
        <RouteRow route={findGameRoute(routeId)} onPress={onPickRoute} />
      ) : null}
      {mode === 'none' ? null : (
        <Text variant="caption" color="secondary">
          {t(`games.picker.hints.${mode}`)}
        </Text>
      )}
    </Card>
  );
}

function ModeOption({ mode, isSelected, onSelect }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { haptics } = useServices();
  const color = isSelected ? 'accent' : 'text';

  function selectMode() {
    haptics.playSelection();
    onSelect(mode);
  }

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={selectMode}
      style={[styles.option, isSelected && styles.selected]}
    >
      <Icon glyph={ICON_BY_MODE[mode]} color={color} />
      <Text variant="label" color={color} align="center">
        {t(`games.modes.${mode}`)}
      </Text>
    </Touchable>
  );
}

function SecretRow() {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <View style={styles.thumbnail}>
        <SecretArtwork />
      </View>
      <Stack fill gap="xs" style={styles.details}>
        <Text variant="rowTitle">{t('games.picker.secretTitle')}</Text>
        <BestScoreBadge mode="secret" />
      </Stack>
    </View>
  );
}

function RouteRow({ route, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { units } = useSelector(selectRider);
  return (
    <Touchable
      aria-label={t('games.picker.changeRoute', { name: route.name })}
      onPress={onPress}
      style={styles.row}
    >
      <View style={styles.thumbnail}>
        <RoutePicture picture={route.pictures[0]} />
      </View>
      <Stack fill style={styles.details}>
        <Text variant="rowTitle">{route.name}</Text>
        <Text variant="caption" color="secondary">
          {describeSize(route, units)}
        </Text>
        <Text variant="label" color="accent">
          {t('games.picker.allRoutes')}
        </Text>
      </Stack>
      <Icon glyph={ChevronRight} color="secondary" size={18} />
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  option: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    paddingVertical: spacing.sm,
    borderWidth: 2,
    borderRadius: radii.row,
    borderColor: colors.inset,
    backgroundColor: colors.inset,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentTint },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingTop: spacing.xs },
  thumbnail: { width: 102, height: 68, overflow: 'hidden', borderRadius: radii.row },
  details: { alignItems: 'flex-start' },
}));
