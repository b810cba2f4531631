import Flag from 'lucide-react-native/icons/flag';
import MapIcon from 'lucide-react-native/icons/map';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Badge } from '../../components/Badge';
import { IconButton } from '../../components/Button';
import { HeroCard } from '../../components/Card';
import { BackHeader } from '../../components/Header';
import { NameHeading } from '../../components/NameHeading';
import { Screen } from '../../components/Screen';
import { Row, Stack } from '../../components/Stack';
import { selectIsGoalAhead, selectUser } from '../../store';
import { AttachAction } from './AttachAction';
import { ClimbList } from './ClimbList';
import { ClimbSheet } from './ClimbSheet';
import { CourseActions } from './CourseActions';
import { CourseFallback } from './CourseFallback';
import { CourseMap } from './CourseMap';
import { CourseStats } from './CourseStats';
import { DecisionCard } from './DecisionCard';
import { DeleteCourseSheet } from './DeleteCourseSheet';
import { FinishCard } from './FinishCard';
import { OutdatedPlanBanner } from './OutdatedPlanBanner';
import { ProfileScrubber } from './ProfileScrubber';
import { useCourse } from './useCourse';
import { useGoalCourse } from './useGoalCourse';

/**
 * One course: its profile and map, its climbs, and what it will ask of the rider.
 *
 * @param {{ navigation: object, route: { params: { courseId: string } } }} props
 */
export function CourseScreen({ navigation, route }) {
  const { courseId } = route.params;
  const { t } = useTranslation();
  const { units } = useSelector(selectUser);
  const isGoalAhead = useSelector(selectIsGoalAhead);
  const { isAttached } = useGoalCourse(courseId);
  const [surface, setSurface] = useState(null);
  const [cursorM, setCursorM] = useState(null);
  const [openClimb, setOpenClimb] = useState(null);
  const [isDeleting, setIsDeleting] = useState(false);
  const { query, course, analysis } = useCourse(courseId, isAttached ? null : surface);
  if (!course) return <CourseFallback courseId={courseId} query={query} />;

  const { climbs } = analysis;
  const scrubbing = { course, climbs, units, cursorM, onScrub: setCursorM };
  const openMap = () => navigation.navigate('CourseMap', { courseId, cursorM });
  return (
    <>
      <Screen
        header={
          <BackHeader
            title={t('course.title')}
            onBack={navigation.goBack}
            action={<IconButton icon={MapIcon} label={t('course.map.open')} onPress={openMap} />}
          />
        }
        footer={isGoalAhead && !isAttached ? <AttachAction course={course} /> : null}
      >
        <Stack gap="xs">
          <NameHeading variant="stat" name={course.name} />
          {isAttached ? (
            <Row>
              <Badge icon={Flag} label={t('course.goal.badge')} />
            </Row>
          ) : null}
        </Stack>
        <HeroCard>
          <CourseStats course={course} analysis={analysis} units={units} />
          <ProfileScrubber {...scrubbing} />
        </HeroCard>
        {isAttached ? <OutdatedPlanBanner course={course} finish={analysis.finish} /> : null}
        {climbs.length > 0 ? (
          <ClimbList climbs={climbs} units={units} onOpen={setOpenClimb} />
        ) : null}
        <DecisionCard analysis={analysis} units={units} />
        <FinishCard
          course={course}
          analysis={analysis}
          onSurfaceChange={isAttached ? null : setSurface}
        />
        <CourseMap {...scrubbing} />
        <CourseActions course={course} onDelete={() => setIsDeleting(true)} />
      </Screen>
      {openClimb ? (
        <ClimbSheet course={course} climb={openClimb} onClose={() => setOpenClimb(null)} />
      ) : null}
      {isDeleting ? (
        <DeleteCourseSheet course={course} onClose={() => setIsDeleting(false)} />
      ) : null}
    </>
  );
}
