import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import Undo from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { describeReason } from '../../coach';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { Stack } from '../../components/Stack';
import { WarningBanner } from '../../components/WarningBanner';
import { selectIsAdaptationLocked, selectIsGoalAhead, selectRider, undoChange } from '../../store';
import { ChangeList } from './ChangeList';
import { collapseMissedMoves } from './collapseMissedMoves';
import { describeCause, describeOutcome } from './describeCause';
import { findLatestRebuildReason } from './findLatestRebuildReason';
import { FollowUpActions } from './FollowUpActions';
import { OutlookSummary } from './OutlookSummary';

/**
 * The diff of a replan: what it means for the goal, then each change with its reason.
 *
 * @param {{ report: import('../../store/feedbackSlice').ChangeReport, onClose: () => void }} props
 */
export function ChangesSheet({ report, onClose }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const rider = useSelector(selectRider);
  const isLocked = useSelector(selectIsAdaptationLocked);
  const isGoalAhead = useSelector(selectIsGoalAhead);
  // The rebuilt rows come after weeks of missed ones, where a long diff folds them away.
  const rebuildReason = findLatestRebuildReason(report.changes);

  function undoAndClose() {
    onClose();
    dispatch(undoChange(report.undo));
  }

  function openPaywall() {
    onClose();
    navigation.navigate('Paywall');
  }

  return (
    <Sheet
      eyebrow={describeCause(report.cause)}
      title={describeOutcome(report, isGoalAhead)}
      onClose={onClose}
      footer={
        <>
          {report.undo ? (
            <Button
              variant="secondary"
              icon={Undo}
              label={t('changes.undo')}
              onPress={undoAndClose}
            />
          ) : null}
          <Button fill label={t('common.done')} onPress={onClose} />
        </>
      }
    >
      <Stack gap="sm">
        <OutlookSummary
          before={report.outlookBefore}
          after={report.outlookAfter}
          isGoalAhead={isGoalAhead}
        />
        {rebuildReason ? (
          <Banner
            icon={TrendingUp}
            title={t('changes.rebuiltTitle')}
            body={describeReason(rebuildReason, rider)}
          />
        ) : null}
        {report.newWarnings.map((warning) => (
          <WarningBanner key={warning.code} warning={warning} rider={rider} />
        ))}
        <ChangeList
          changes={collapseMissedMoves(report.changes)}
          renderActions={(change) => <FollowUpActions change={change} onLeave={onClose} />}
        />
        {isLocked ? (
          <Banner icon={Lock} title={t('changes.lockedTitle')} body={t('changes.lockedBody')}>
            <Button isCompact variant="raised" label={t('paywall.open')} onPress={openPaywall} />
          </Banner>
        ) : null}
      </Stack>
    </Sheet>
  );
}
