import { TRIAL_DAY_COUNT } from '@peakward/training';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Flag from 'lucide-react-native/icons/flag';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { describeApiError } from '../../api';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { HeroCard } from '../../components/Card';
import { ErrorText } from '../../components/ErrorText';
import { BackHeader } from '../../components/Header';
import { Headline } from '../../components/Headline';
import { List, ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useTask } from '../../hooks/useTask';
import { applyTrigger, reconcilePlan, selectUser, startTrial, toastShown } from '../../store';

import { ReplanTeaser } from './ReplanTeaser';

const ICON_BY_BENEFIT = {
  replan: CalendarSync,
  edit: ArrowLeftRight,
  reasons: MessageSquareText,
  taper: Flag,
  progress: TrendingUp,
};

/**
 * Offers the trial, then carries out what led here: a trigger, or opening `nextRoute`.
 *
 * @param {{ navigation: object, route: { params?: {
 *   trigger?: import('@peakward/training').Trigger, feature?: string, closesOpener?: boolean,
 *   nextRoute?: { name: string, params: object }
 * } } }} props
 */
export function PaywallScreen({ navigation, route }) {
  const { trigger, feature = trigger?.type, nextRoute, closesOpener } = route.params ?? {};
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { isTrialAvailable } = useSelector(selectUser);
  // Read once, so that the screen does not turn into the expired one while it closes.
  const [offersTrial] = useState(isTrialAvailable);
  const { runTask, isBusy: isStarting, error } = useTask();

  async function acceptTrial() {
    const result = await runTask(() => dispatch(startTrial()));
    // The rider may have left while the request was in flight, and with that dropped the action.
    if (result.error || !navigation.isFocused()) return;
    if (nextRoute) navigation.replace(nextRoute.name, nextRoute.params);
    else navigation.pop(closesOpener ? 2 : 1);
    dispatch(toastShown('toast.trialStarted'));
    dispatch(trigger ? applyTrigger(trigger) : reconcilePlan());
  }

  const trialFooter = (
    <>
      {error ? <ErrorText>{describeApiError(error)}</ErrorText> : null}
      <Button
        label={error ? t('common.retry') : t('paywall.startTrial', { dayCount: TRIAL_DAY_COUNT })}
        isBusy={isStarting}
        onPress={acceptTrial}
      />
      <Button isCompact variant="plain" label={t('paywall.notNow')} onPress={navigation.goBack} />
    </>
  );

  return (
    <Screen
      header={<BackHeader title={t('paywall.header')} onBack={navigation.goBack} />}
      footer={
        offersTrial ? (
          trialFooter
        ) : (
          <Button variant="raised" label={t('paywall.keepPlan')} onPress={navigation.goBack} />
        )
      }
    >
      <Headline
        titleKey="paywall.title"
        body={t([`paywall.actions.${feature}`, 'paywall.actions.general'])}
      />
      {offersTrial ? null : (
        <Banner
          tone="caution"
          icon={CircleAlert}
          title={t('paywall.expiredTitle')}
          body={t('paywall.expiredBody')}
        />
      )}
      {trigger && offersTrial ? <ReplanTeaser trigger={trigger} /> : null}
      <HeroCard isFlush>
        <List>
          {Object.entries(ICON_BY_BENEFIT).map(([benefit, icon]) => (
            <ListRow
              key={benefit}
              icon={icon}
              title={t(`paywall.benefits.${benefit}.title`)}
              subtitle={t(`paywall.benefits.${benefit}.body`)}
            />
          ))}
        </List>
      </HeroCard>
      {offersTrial ? (
        <Text variant="caption" color="secondary" align="center">
          {t('paywall.terms')}
        </Text>
      ) : null}
    </Screen>
  );
}
