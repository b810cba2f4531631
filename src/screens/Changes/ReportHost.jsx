import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { describeApiError } from '../../api';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { reportDismissed, selectCurrentReport, selectRider } from '../../store';
import { RaceAlternatives } from '../Races/RaceAlternatives';
import { ChangesSheet } from './ChangesSheet';

/** Shows queued diffs and refusals over whichever screen is open, one at a time. */
export function ReportHost() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const report = useSelector(selectCurrentReport);
  const rider = useSelector(selectRider);
  if (!report) return null;

  const dismissReport = () => dispatch(reportDismissed(report.id));
  if (!report.refusal) {
    return <ChangesSheet key={report.id} report={report} onClose={dismissReport} />;
  }
  return (
    <Sheet
      key={report.id}
      eyebrow={t(report.operationId ? 'changes.refusedBySync' : 'changes.refusedEyebrow')}
      title={t(`changes.refusedTitles.${report.operationId ?? 'local'}`)}
      onClose={dismissReport}
      footer={<Button fill label={t('common.gotIt')} onPress={dismissReport} />}
    >
      <Text>{describeApiError(report.refusal, rider)}</Text>
      {report.trigger?.type === 'addRace' ? (
        <RaceAlternatives date={report.trigger.race.date} />
      ) : null}
    </Sheet>
  );
}
