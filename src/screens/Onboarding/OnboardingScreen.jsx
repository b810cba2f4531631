import { findSettingsErrors } from '@peakward/training';
import { useFocusEffect } from '@react-navigation/native';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import LogOut from 'lucide-react-native/icons/log-out';
import { useCallback, useEffect, useState } from 'react';
import { FormProvider, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { BackHandler } from 'react-native';
import { useDispatch, useSelector, useStore } from 'react-redux';
import { Button, IconButton } from '../../components/Button';
import { Headline } from '../../components/Headline';
import { MessageState } from '../../components/MessageState';
import { Screen } from '../../components/Screen';
import { Row, Stack } from '../../components/Stack';
import { AvailabilityFields } from '../../forms/plan/AvailabilityFields';
import { DayLimitFields } from '../../forms/plan/DayLimitFields';
import { FitnessFields } from '../../forms/plan/FitnessFields';
import { GoalFields } from '../../forms/plan/GoalFields';
import { toProfile, toSettings } from '../../forms/plan/planFormValues';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { selectToday, startPlan, updateProfile } from '../../store';
import { BiggestWeekCard } from './BiggestWeekCard';
import { HistoryCard } from './HistoryCard';
import { SeasonPreview } from './SeasonPreview';
import { selectInitialValues } from './selectInitialValues';
import { SportField } from './SportField';
import { StepProgress } from './StepProgress';
import { useSportWording } from './useSportWording';
import { useTrainingHistory } from './useTrainingHistory';

const STEPS = [
  { key: 'goal', parts: [SportField, GoalFields] },
  { key: 'fitness', parts: [FitnessFields, HistoryCard] },
  { key: 'availability', parts: [AvailabilityFields, BiggestWeekCard] },
  { key: 'limits', parts: [DayLimitFields, BiggestWeekCard] },
  { key: 'season', parts: [SeasonPreview] },
];

/**
 * Builds a plan in five steps: a rider's first, or the one for their next goal.
 *
 * @param {{ navigation: object }} props
 */
export function OnboardingScreen({ navigation }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const store = useStore();
  const [defaultValues] = useState(() => selectInitialValues(store.getState()));
  const form = useForm({ defaultValues });
  const [stepIndex, setStepIndex] = useState(0);
  const sport = useWatch({ control: form.control, name: 'sport' });
  const { isFirstPlan, history } = useTrainingHistory(sport);
  useSportWording(sport);
  const { discardSheet, allowLeaving } = useDiscardGuard(form.formState.isDirty);
  const step = STEPS[stepIndex];
  const isLastStep = stepIndex === STEPS.length - 1;
  const today = useSelector(selectToday);
  // Each step has validated its fields, but the goal date can pass while the form stays open.
  const hasGoalPassed =
    isLastStep && findSettingsErrors(toSettings(form.getValues()), today).length > 0;

  useFocusEffect(
    useCallback(() => {
      if (stepIndex === 0) return undefined;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        setStepIndex(stepIndex - 1);
        return true;
      });
      return () => subscription.remove();
    }, [stepIndex]),
  );

  // Separate effects, so that a recalculated fitness does not overwrite a corrected longest session.
  const { startFitness, longestSessionS } = history ?? {};
  useEffect(() => {
    if (startFitness !== undefined) form.setValue('startFitness', startFitness);
  }, [form, sport, startFitness]);
  useEffect(() => {
    if (longestSessionS !== undefined) form.setValue('longestSessionS', longestSessionS);
  }, [form, sport, longestSessionS]);

  function goBack() {
    if (stepIndex > 0) setStepIndex(stepIndex - 1);
    else navigation.goBack();
  }

  function saveProfile() {
    dispatch(updateProfile(toProfile(form.getValues())));
  }

  function openNextStep() {
    // A first FTP or pace changes the load of imported rides, which the season's preview builds on.
    if (isFirstPlan && step.key === 'fitness') saveProfile();
    setStepIndex(stepIndex + 1);
  }

  function submitPlan() {
    if (!isFirstPlan) saveProfile();
    dispatch(startPlan(toSettings(form.getValues())));
    allowLeaving();
    if (!isFirstPlan) navigation.popTo('Tabs', { screen: 'Today' });
  }

  // Only the fields of the visible step are mounted, so only they are validated.
  const submitStep = form.handleSubmit(isLastStep ? submitPlan : openNextStep);

  return (
    <FormProvider {...form}>
      <Screen
        key={step.key}
        header={
          <Row gap="md">
            {isFirstPlan && stepIndex === 0 ? (
              <IconButton
                icon={LogOut}
                label={t('signOut.action')}
                onPress={() => navigation.navigate('SignOut')}
              />
            ) : (
              <IconButton icon={ChevronLeft} label={t('common.back')} onPress={goBack} />
            )}
            <StepProgress stepIndex={stepIndex} stepCount={STEPS.length} />
          </Row>
        }
        footer={
          hasGoalPassed ? (
            <Button label={t('onboarding.goalPassed.action')} onPress={() => setStepIndex(0)} />
          ) : (
            <Button
              label={t(isLastStep ? 'onboarding.finish' : 'common.continue')}
              onPress={submitStep}
            />
          )
        }
      >
        {hasGoalPassed ? (
          <MessageState
            icon={CalendarX}
            title={t('onboarding.goalPassed.title')}
            body={t('onboarding.goalPassed.body')}
          />
        ) : (
          <Stack gap="lg">
            <Headline
              titleKey={`onboarding.${step.key}.title`}
              body={t(`onboarding.${step.key}.body`)}
            />
            <Stack gap="md">
              {step.parts.map((Part, index) => (
                <Part key={index} />
              ))}
            </Stack>
          </Stack>
        )}
      </Screen>
      {discardSheet}
    </FormProvider>
  );
}
