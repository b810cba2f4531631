import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { Card } from '../../components/Card';
import { ChoiceGroup } from '../../components/ChoiceGroup';
import { Field } from '../../components/Field';
import { Stack } from '../../components/Stack';
import { preferencesChanged, selectPreferences, selectUser, updateProfile } from '../../store';

const UNIT_SYSTEMS = ['metric', 'imperial'];
const APPEARANCES = ['system', 'light', 'dark'];

/** Units, which belong to the account, and appearance, which belongs to this phone. */
export function DisplayCard() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { units } = useSelector(selectUser);
  const { appearance } = useSelector(selectPreferences);
  const toOption = (value) => ({ value, label: t(`preferences.choices.${value}`) });
  return (
    <Card>
      <Stack gap="lg">
        <Field label={t('preferences.units')} hint={t(`preferences.unitHints.${units}`)}>
          <ChoiceGroup
            label={t('preferences.units')}
            options={UNIT_SYSTEMS.map(toOption)}
            value={units}
            onChange={(value) => dispatch(updateProfile({ units: value }))}
          />
        </Field>
        <Field label={t('preferences.appearance')}>
          <ChoiceGroup
            label={t('preferences.appearance')}
            options={APPEARANCES.map(toOption)}
            value={appearance}
            onChange={(value) => dispatch(preferencesChanged({ appearance: value }))}
          />
        </Field>
      </Stack>
    </Card>
  );
}
