import CalendarX from 'lucide-react-native/icons/calendar-x';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { describeRefusal } from '../../coach';
import { Banner } from '../../components/Banner';
import { Field } from '../../components/Field';
import { SessionCard } from '../../components/SessionCard';
import { formatDay, formatLoad } from '../../format';
import { isRaceWarmup } from '../../plan/raceTimes';
import { selectRider } from '../../store';
import { ChangeList } from '../Changes/ChangeList';
import { describeAlternatives } from '../Races/raceText';

/**
 * What adding a race would do, or why it is refused and where there is room.
 *
 * @param {object} props
 * @param {ReturnType<typeof import('../../hooks/useReplanPreview').useReplanPreview>} props.preview
 * @param {import('../Races/raceText').RaceRoom} props.room Of the race's week.
 * @param {boolean} [props.isInset] For use on a sheet.
 */
export function RacePreview({ preview: { changes, error }, room, isInset }) {
  const { t } = useTranslation();
  const rider = useSelector(selectRider);
  if (error) {
    return (
      <Banner
        tone="caution"
        icon={CalendarX}
        title={t('races.add.refused')}
        body={`${describeRefusal(error, rider)} ${describeAlternatives(room)}`}
      />
    );
  }

  const isReplacement = ({ before, after }) => before && after?.status === 'replaced';
  const isNewEntry = ({ before, after }) => !before && after.raceEntryId !== null;
  const warmup = changes.filter(isNewEntry).find(({ after }) => isRaceWarmup(after)).after;
  const otherChanges = changes.filter((change) => !isReplacement(change) && !isNewEntry(change));
  return (
    <>
      <Field label={t('races.add.replaces')}>
        {changes.filter(isReplacement).map(({ before }) => (
          <SessionCard
            key={before.id}
            isInset={isInset}
            session={before}
            subtitle={`${formatDay(before.date)} · ${formatLoad({ ...before, tss: before.plannedTss })}`}
          />
        ))}
      </Field>
      <Field label={t('races.add.warmup')}>
        <SessionCard isInset={isInset} session={warmup} />
      </Field>
      {otherChanges.length > 0 ? (
        <Field label={t('races.add.otherChanges')}>
          <ChangeList changes={otherChanges} />
        </Field>
      ) : null}
    </>
  );
}
