import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';
import { HeroCard } from '../../components/Card';
import { BackHeader } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { Stack } from '../../components/Stack';
import { selectUser } from '../../store';
import { spacing } from '../../theme';
import { CourseFallback } from './CourseFallback';
import { CourseMap } from './CourseMap';
import { ProfileScrubber } from './ProfileScrubber';
import { useCourse } from './useCourse';

/**
 * The map above the profile, with one cursor on both.
 *
 * @param {{ navigation: object, route: { params: { courseId: string, cursorM: number | null } } }} props
 */
export function CourseMapScreen({ navigation, route }) {
  const { courseId } = route.params;
  const insets = useSafeAreaInsets();
  const { units } = useSelector(selectUser);
  const [cursorM, setCursorM] = useState(route.params.cursorM);
  const { query, course, analysis } = useCourse(courseId);
  if (!course) return <CourseFallback courseId={courseId} query={query} />;

  const scrubbing = { course, climbs: analysis.climbs, units, cursorM, onScrub: setCursorM };
  return (
    <Screen hasOwnList header={<BackHeader title={course.name} onBack={navigation.goBack} />}>
      <Stack fill gap="md" style={[styles.content, { marginBottom: insets.bottom }]}>
        <CourseMap {...scrubbing} isFullSize />
        <HeroCard>
          <ProfileScrubber {...scrubbing} height={140} />
        </HeroCard>
      </Stack>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { padding: spacing.lg, paddingTop: spacing.xs } });
