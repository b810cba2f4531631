import { classifyRace } from '@peakward/training';
import { nanoid } from '@reduxjs/toolkit';
import Target from 'lucide-react-native/icons/target';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { getKindNoun } from '../../coach/facts';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { formatDuration, formatLongDay, toLocalTime } from '../../format';
import { useReplan } from '../../hooks/useReplan';
import { useReplanPreview } from '../../hooks/useReplanPreview';
import { selectRider } from '../../store';
import { findFittingKind } from '../Races/eventFilters';
import { describeRace, formatWeekRange } from '../Races/raceText';
import { selectRaceRoom } from '../Races/selectRaceRoom';
import { RacePreview } from './RacePreview';
import { buildEventTrigger } from './raceTriggers';

/**
 * An event of the calendar, with what adding it would do.
 *
 * @param {{ navigation: object, route: { params: { event: import('../../api').Schemas['RaceEvent'] } } }} props
 */
export function RaceEventSheet({ navigation, route }) {
  const { event } = route.params;
  const { t } = useTranslation();
  const { units } = useSelector(selectRider);
  const replan = useReplan({ closes: 'sheet' });
  const [trigger] = useState(() => buildEventTrigger(nanoid(), event));
  const { date } = trigger.race;
  const preview = useReplanPreview(trigger);
  const room = useSelector((state) => selectRaceRoom(state, date));
  const day = room.days.find((other) => other.date === date);
  const fittingKind = findFittingKind(event, day);
  const { nextWeekStartDate, nextWeekBestDate } = room;

  const refusalFooter = (
    <>
      <Button fill variant="secondary" label={t('common.close')} onPress={navigation.goBack} />
      {nextWeekStartDate ? (
        <Button
          fill
          label={t('races.room.showWeek', { range: formatWeekRange(nextWeekStartDate) })}
          onPress={() =>
            navigation.popTo('Tabs', { screen: 'Races', params: { date: nextWeekBestDate } })
          }
        />
      ) : null}
    </>
  );

  return (
    <Sheet
      eyebrow={`${formatLongDay(date)} · ${toLocalTime(event.start)}`}
      title={event.name}
      body={`${formatDuration(event.durationS)} · ${describeRace(event, units)}`}
      onClose={navigation.goBack}
      footer={
        preview.error ? (
          refusalFooter
        ) : (
          <Button fill label={t('races.add.confirm')} onPress={() => replan(trigger)} />
        )
      }
    >
      {fittingKind ? (
        <Banner
          icon={Target}
          title={t('races.add.fitTitle', { kind: getKindNoun(fittingKind) })}
          body={t(`races.add.fitReasons.${classifyRace(event)}`)}
        />
      ) : null}
      <RacePreview isInset preview={preview} room={room} />
    </Sheet>
  );
}
