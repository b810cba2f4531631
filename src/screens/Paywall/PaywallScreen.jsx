import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { api } from '../../api';
import { Button } from '../../components/Button';
import { BackHeader } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useLegalPages } from '../../hooks/useLegalPages';
import {
  applyTrigger,
  purchasePlan,
  reconcilePlan,
  restorePurchases,
  selectSubscriptionStatus,
  selectUser,
  startTrial,
  toastShown,
} from '../../store';
import { BenefitSection } from './BenefitSection';
import { BillingOutcome } from './BillingOutcome';
import { listOffers } from './listOffers';
import { OfferPicker } from './OfferPicker';
import { PaywallHero } from './PaywallHero';
import { StoreNotice } from './StoreNotice';
import { useBillingTask } from './useBillingTask';

/**
 * Offers the trial and the store's plans, then carries out what led here: a trigger, or opening
 * `nextRoute`.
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
  const { openTerms, openPrivacy } = useLegalPages();
  // Read once, so that the offers do not change while the screen closes.
  const [isTrialAvailable] = useState(useSelector(selectUser).isTrialAvailable);
  const [status] = useState(useSelector(selectSubscriptionStatus));
  const plansQuery = api.endpoints.getBillingPlans.useQuery(undefined, {
    refetchOnMountOrArgChange: true,
  });
  const offers = listOffers(plansQuery.data ?? [], isTrialAvailable);
  const [planId, setPlanId] = useState(null);
  const offer = offers.find((candidate) => candidate.planId === planId) ?? offers[0];
  const task = useBillingTask(resumeAction);

  function resumeAction() {
    // The rider may have left while the request was in flight, and with that dropped the action.
    const isWaiting = navigation.isFocused();
    if (isWaiting && nextRoute) navigation.replace(nextRoute.name, nextRoute.params);
    else if (isWaiting) navigation.pop(closesOpener ? 2 : 1);
    dispatch(toastShown('paywall.unlocked'));
    dispatch(isWaiting && trigger ? applyTrigger(trigger) : reconcilePlan('subscriptionStarted'));
  }

  function selectOffer(selected) {
    setPlanId(selected.planId);
    if (!task.isPaid && !task.isBusy) task.resetTask();
  }

  function acceptOffer() {
    if (task.error) task.retryAction();
    else task.runAction(offer.planId ? purchasePlan(offer.planId) : startTrial());
  }

  const footer = (
    <>
      <BillingOutcome task={task} />
      {offer ? (
        <>
          <Button
            label={task.error || task.outcome === 'pending' ? t('common.retry') : offer.action}
            isBusy={task.isBusy}
            onPress={acceptOffer}
          />
          <Text variant="caption" color="secondary" align="center">
            {offer.terms}
          </Text>
        </>
      ) : null}
      <Button isCompact variant="plain" label={t('paywall.notNow')} onPress={navigation.goBack} />
    </>
  );

  return (
    <Screen
      header={<BackHeader title={t('subscription.title')} onBack={navigation.goBack} />}
      footer={footer}
    >
      <PaywallHero feature={feature} status={status} trigger={trigger} />
      {offer ? <OfferPicker offers={offers} selected={offer} onSelect={selectOffer} /> : null}
      <StoreNotice query={plansQuery} />
      <BenefitSection />
      <Row justify="center" wrap>
        {plansQuery.data?.length > 0 ? (
          <Button
            isCompact
            variant="quiet"
            label={t('paywall.restore')}
            isDisabled={task.isBusy}
            onPress={() => task.runAction(restorePurchases())}
          />
        ) : null}
        <Row>
          <Button isCompact variant="quiet" label={t('paywall.terms')} onPress={openTerms} />
          <Button
            isCompact
            variant="quiet"
            label={t('preferences.privacy')}
            onPress={openPrivacy}
          />
        </Row>
      </Row>
    </Screen>
  );
}
