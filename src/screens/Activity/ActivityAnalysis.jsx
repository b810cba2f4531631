import { BestsCard } from './BestsCard';
import { ChannelChart } from './ChannelChart';
import { RouteCard } from './RouteCard';
import { SplitsCard } from './SplitsCard';
import { ZonesCard } from './ZonesCard';

const hasTime = (durationsS) => durationsS?.some((durationS) => durationS > 0);

/**
 * The cards that a ride's samples allow: map, charts, zones and best efforts.
 *
 * @param {{ detail: import('../../api').Schemas['ActivityDetail'] }} props
 */
export function ActivityAnalysis({
  detail: { activity, route, splits, series, summary, zones, bests },
}) {
  return (
    <>
      {route ? <RouteCard route={route} /> : null}
      {splits ? <SplitsCard splitsByUnits={splits} sport={activity.sport} /> : null}
      {series?.powerW ? (
        <ChannelChart
          channel="power"
          series={series}
          average={summary.avgPowerW}
          max={summary.maxPowerW}
        />
      ) : null}
      {series?.heartRateBpm ? (
        <ChannelChart
          channel="heartRate"
          series={series}
          average={summary.hrAvg}
          max={summary.maxHr}
        />
      ) : null}
      {hasTime(zones?.powerS) ? <ZonesCard basis="power" durationsS={zones.powerS} /> : null}
      {hasTime(zones?.heartRateS) && !hasTime(zones.powerS) ? (
        <ZonesCard basis="heartRate" durationsS={zones.heartRateS} />
      ) : null}
      {bests.length > 0 ? <BestsCard bests={bests} /> : null}
    </>
  );
}
