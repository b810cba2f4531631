import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Card } from '../../components/Card';
import { ChoiceGroup } from '../../components/ChoiceGroup';
import { SectionCard } from '../../components/SectionCard';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { formatList } from '../../format';
import { selectUser, updateProfile } from '../../store';
import { StrengthRadar } from './StrengthRadar';

const TABLES = ['men', 'women'];

/** The choice of reference table, which the profile and this card both offer. */
export function StrengthTablePicker() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { strengthTable } = useSelector(selectUser);
  return (
    <ChoiceGroup
      label={t('progress.table')}
      options={TABLES.map((value) => ({ value, label: t(`progress.tables.${value}`) }))}
      value={strengthTable}
      onChange={(value) => dispatch(updateProfile({ strengthTable: value }))}
    />
  );
}

/**
 * The rider's type and what to work on, or which efforts are still missing.
 *
 * @param {{ strength: object | null }} props Null until the rider has chosen a reference table.
 */
export function StrengthCard({ strength }) {
  const { t } = useTranslation();
  if (!strength) {
    return (
      <SectionCard
        eyebrow={t('progress.strength')}
        title={t('progress.tableTitle')}
        body={t('progress.tableBody')}
      >
        <StrengthTablePicker />
      </SectionCard>
    );
  }

  const { axes, riderType, weakestKey, missingKeys } = strength;
  const body = riderType
    ? `${t(`progress.types.${riderType}.body`)} ${t(`progress.workOn.${weakestKey}`)}`
    : t('progress.missingBody', {
        efforts: formatList(missingKeys.map((key) => t(`progress.missing.${key}`))),
      });
  return (
    <Card>
      <Row gap="sm" justify="center" wrap>
        <Stack gap="xs" fill style={styles.text}>
          <Text role="heading" variant="eyebrow" color="secondary">
            {t('progress.strength')}
          </Text>
          <Text variant="heading">
            {t(riderType ? `progress.types.${riderType}.title` : 'progress.missingTitle')}
          </Text>
          <Text variant="caption" color="secondary">
            {body}
          </Text>
        </Stack>
        <StrengthRadar axes={axes} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ text: { minWidth: 140 } });
