import { getHistoryStartDate, isInRange, LIMITS } from '@peakward/training';
import { nanoid } from '@reduxjs/toolkit';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { getActivityName } from '../../coach';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ChoiceGroup } from '../../components/ChoiceGroup';
import { DateField } from '../../components/DateField';
import { Field } from '../../components/Field';
import { BackHeader } from '../../components/Header';
import { Headline } from '../../components/Headline';
import { Screen } from '../../components/Screen';
import { SessionCard } from '../../components/SessionCard';
import { Row, Stack } from '../../components/Stack';
import { Stepper } from '../../components/Stepper';
import { formatDuration, formatHours, formatLongDay, toInstant } from '../../format';
import { DurationInput } from '../../forms/DurationInput';
import { FormControl } from '../../forms/FormControl';
import { NumberInput } from '../../forms/NumberInput';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useSessionWithEstimate } from '../../plan/useSessionWithEstimate';
import { useServices } from '../../platform/services';
import { saveActivity, selectPlan, selectRider, selectSessionById } from '../../store';
import { buildRideValues, toActivityInput } from './rideFormValues';

const DURATION_STEP_S = 300;
const DURATION_RANGE_S = { min: DURATION_STEP_S, max: LIMITS.activityDurationS.max };
const EFFORTS = ['easy', 'hard'];

/**
 * Records a ride by hand: a planned session as done, or a ride that was not in the plan.
 *
 * @param {{ navigation: object, route: { params?: { sessionId?: string, date?: string } } }} props
 */
export function AddRideScreen({ navigation, route }) {
  const { sessionId, date } = route.params ?? {};
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { clock } = useServices();
  const { today, ftpW, sport } = useSelector(selectRider);
  const plan = useSelector(selectPlan);
  const plannedSession = useSelector((state) => selectSessionById(state, sessionId));
  const session = useSessionWithEstimate(plannedSession);
  const form = useForm({
    defaultValues: buildRideValues({
      date: session?.date ?? date ?? today,
      session,
      nowMs: clock.now(),
    }),
  });
  const { discardSheet, allowLeaving } = useDiscardGuard(form.formState.isDirty);

  const validateStart = (startTime, values) =>
    Date.parse(toInstant(values.date, startTime)) <= clock.now() || t('ride.startInFuture');

  function checkDuration(durationS) {
    const { min, max } = LIMITS.activityDurationS;
    return (
      isInRange(durationS, { min, max }) ||
      t('running.time.outOfRange', { min: formatDuration(min), max: formatDuration(max) })
    );
  }

  const saveRide = form.handleSubmit((values) => {
    allowLeaving();
    navigation.goBack();
    const name = session && getActivityName(session, plan.settings.goalEvent);
    dispatch(
      saveActivity(toActivityInput(values, { id: nanoid(), sessionId: session?.id, name, sport })),
    );
  });

  return (
    <FormProvider {...form}>
      <Screen
        header={
          <BackHeader
            title={session ? formatLongDay(session.date) : t('ride.add')}
            onBack={navigation.goBack}
          />
        }
        footer={<Button label={t('ride.save')} onPress={saveRide} />}
      >
        <Stack gap="lg">
          <Headline
            titleKey={session ? 'ride.doneTitle' : 'ride.addTitle'}
            body={t(session ? 'ride.doneBody' : 'ride.addBody', { context: session?.kind })}
          />
          {session ? (
            <SessionCard session={session} />
          ) : (
            <FormControl
              name="date"
              component={DateField}
              label={t('ride.date')}
              minimumDate={getHistoryStartDate(plan)}
              maximumDate={today}
            />
          )}
          {sport === 'run' ? (
            <DurationInput name="durationS" check={checkDuration} />
          ) : (
            <Card>
              <FormControl
                name="durationS"
                component={Stepper}
                label={t('ride.duration')}
                range={DURATION_RANGE_S}
                step={DURATION_STEP_S}
                formatValue={formatHours}
              />
            </Card>
          )}
          {session ? null : (
            <Field label={t('ride.effort')}>
              <FormControl
                name="perceivedEffort"
                component={ChoiceGroup}
                label={t('ride.effort')}
                options={EFFORTS.map((value) => ({ value, label: t(`ride.efforts.${value}`) }))}
              />
            </Field>
          )}
          <Row gap="md" align="flex-start">
            {ftpW && sport === 'cycle' ? (
              <Stack fill>
                <NumberInput
                  isOptional
                  name="normPowerW"
                  label={t('ride.power')}
                  measure="power"
                  range={LIMITS.activityPowerW}
                />
              </Stack>
            ) : null}
            <Stack fill>
              <NumberInput
                isOptional
                name="distanceM"
                label={t('form.distance')}
                measure="distance"
                range={LIMITS.activityDistanceM}
              />
            </Stack>
          </Row>
          <FormControl
            name="startTime"
            component={DateField}
            rules={{ validate: validateStart }}
            mode="time"
            label={t('ride.start')}
          />
        </Stack>
      </Screen>
      {discardSheet}
    </FormProvider>
  );
}
