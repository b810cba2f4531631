import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { HeroCard } from '../../components/Card';
import { Logo } from '../../components/Logo';
import { Row, Stack } from '../../components/Stack';
import { Stat, StatRow } from '../../components/Stat';
import { Text } from '../../components/Text';
import {
  formatFullDate,
  formatNumber,
  formatPace,
  getUnitLabel,
  toDisplayUnit,
  toLocalDate,
} from '../../format';
import { selectPlan, selectUser } from '../../store';

const NO_VALUE = '–';
const MIN_EMAIL_FONT_SCALE = 0.7;

/** Who is signed in, and the numbers that their targets come from. */
export function ProfileHero() {
  const { t } = useTranslation();
  const { email, createdAt, ftpW, weightKg, thresholdPaceSPerKm, units } = useSelector(selectUser);
  const isRunner = useSelector(selectPlan).settings.sport === 'run';
  const weight = (
    <Stat
      label={t('profile.weight', { unit: getUnitLabel('weight', units) })}
      value={weightKg ? formatNumber(toDisplayUnit(weightKg, 'weight', units)) : NO_VALUE}
    />
  );
  return (
    <HeroCard>
      <Row gap="md">
        <Logo size={44} />
        <Stack fill>
          <Text
            variant="rowTitle"
            numberOfLines={1}
            adjustsFontSizeToFit
            minimumFontScale={MIN_EMAIL_FONT_SCALE}
          >
            {email}
          </Text>
          <Text variant="caption" color="secondary">
            {t('profile.since', { day: formatFullDate(toLocalDate(createdAt)) })}
          </Text>
        </Stack>
      </Row>
      {isRunner ? (
        <StatRow>
          <Stat
            label={t('athlete.pace.label')}
            value={thresholdPaceSPerKm ? formatPace(thresholdPaceSPerKm, units) : NO_VALUE}
          />
          {weight}
        </StatRow>
      ) : (
        <StatRow>
          <Stat term="ftp" label={t('profile.ftp')} value={ftpW ? formatNumber(ftpW) : NO_VALUE} />
          {weight}
          <Stat
            label={t('profile.powerToWeight')}
            value={ftpW && weightKg ? (ftpW / weightKg).toFixed(2) : NO_VALUE}
          />
        </StatRow>
      )}
    </HeroCard>
  );
}
