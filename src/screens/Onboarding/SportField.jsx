import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';
import { ChoiceGroup } from '../../components/ChoiceGroup';
import { ICON_BY_SPORT } from '../../components/sportIcons';
import { selectInitialValues } from './selectInitialValues';

/** Chooses the sport, and starts the form again for it. The goal keeps its name and date. */
export function SportField() {
  const { t } = useTranslation();
  const store = useStore();
  const form = useFormContext();
  const currentSport = useWatch({ name: 'sport' });
  const options = Object.entries(ICON_BY_SPORT).map(([value, icon]) => ({
    value,
    icon,
    label: t(`running.sports.${value}`),
  }));

  function changeSport(sport) {
    if (sport === currentSport) return;
    const values = selectInitialValues(store.getState(), sport);
    const { name, date } = form.getValues('goalEvent');
    form.reset({ ...values, goalEvent: { ...values.goalEvent, name, date } }, { keepDirty: true });
  }

  return (
    <ChoiceGroup
      label={t('running.sport')}
      options={options}
      value={currentSport}
      onChange={changeSport}
    />
  );
}
