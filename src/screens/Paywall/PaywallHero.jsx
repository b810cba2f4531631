import { useTranslation } from 'react-i18next';
import { HeroCard } from '../../components/Card';
import { Headline } from '../../components/Headline';
import { ReplanDrawing } from './ReplanDrawing';
import { ReplanTeaser } from './ReplanTeaser';

/**
 * Why to subscribe, in the terms of what led here.
 *
 * @param {object} props
 * @param {string} [props.feature]
 * @param {'none' | 'trial' | 'active' | 'expired'} props.status Selects the sentence without a feature.
 * @param {import('@peakward/training').Trigger} [props.trigger] Its first change replaces the drawing.
 */
export function PaywallHero({ feature, status, trigger }) {
  const { t } = useTranslation();
  return (
    <HeroCard>
      <Headline
        titleKey={[`paywall.titles.${feature}`, 'paywall.titles.general']}
        body={t([`paywall.actions.${feature}`, `paywall.intros.${status}`])}
      />
      {trigger ? <ReplanTeaser trigger={trigger} /> : <ReplanDrawing />}
    </HeroCard>
  );
}
