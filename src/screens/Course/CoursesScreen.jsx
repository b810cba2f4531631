import CircleAlert from 'lucide-react-native/icons/circle-alert';
import FileUp from 'lucide-react-native/icons/file-up';
import Mountain from 'lucide-react-native/icons/mountain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { courseApi } from '../../api/courseApi';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { BackHeader } from '../../components/Header';
import { Headline } from '../../components/Headline';
import { MessageState } from '../../components/MessageState';
import { ProgressBar } from '../../components/ProgressBar';
import { Screen } from '../../components/Screen';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { selectIsAdaptationLocked, selectIsOnline, selectUser } from '../../store';
import { QueryFallback } from '../Loading/QueryFallback';
import { CourseCard } from './CourseCard';
import { CourseLockedState } from './CourseLockedState';
import { describeCourseError } from './courseText';
import { useCourseUpload } from './useCourseUpload';

const CARD_HEIGHTS = [140, 140];

/**
 * The rider's courses, and the upload of a new one.
 *
 * @param {{ navigation: object }} props
 */
export function CoursesScreen({ navigation }) {
  const { t } = useTranslation();
  const isLocked = useSelector(selectIsAdaptationLocked);
  const isOnline = useSelector(selectIsOnline);
  const query = courseApi.endpoints.listCourses.useQuery(undefined, { skip: isLocked });
  const { upload, pickCourse } = useCourseUpload();
  const header = <BackHeader title={t('course.list.header')} onBack={navigation.goBack} />;

  if (isLocked) {
    return (
      <Screen header={header}>
        <CourseLockedState />
      </Screen>
    );
  }

  const courses = query.data?.courses;
  const footer = (
    <Stack gap="md">
      {upload ? <UploadStatus upload={upload} /> : null}
      <Button
        icon={FileUp}
        label={t('course.list.pick')}
        isBusy={upload?.share !== undefined}
        isDisabled={!isOnline}
        onPress={pickCourse}
      />
    </Stack>
  );
  return (
    <Screen header={header} footer={footer} onRefresh={query.refetch}>
      <Headline
        titleKey="course.list.headline"
        body={courses?.length > 0 ? t('course.list.body') : undefined}
      />
      {courses ? null : <QueryFallback query={query} heights={CARD_HEIGHTS} />}
      {courses?.length === 0 ? (
        <MessageState
          icon={Mountain}
          title={t('course.list.emptyTitle')}
          body={t('course.list.emptyBody')}
        />
      ) : null}
      {courses?.map((summary) => (
        <CourseCard key={summary.id} summary={summary} />
      ))}
    </Screen>
  );
}

function UploadStatus({ upload: { fileName, share, error } }) {
  const { t } = useTranslation();
  const { units } = useSelector(selectUser);
  if (error) {
    return (
      <View role="alert">
        <Banner
          tone="caution"
          icon={CircleAlert}
          title={fileName ? t('course.list.failed', { fileName }) : t('course.list.pickerFailed')}
          body={describeCourseError(error, units)}
        />
      </View>
    );
  }
  return (
    <Card aria-live="polite">
      <Text variant="rowTitle">
        {share < 1
          ? t('course.list.uploading', { pct: Math.floor(share * 100) })
          : t('course.list.reading')}
      </Text>
      <ProgressBar share={share} />
      <Text variant="caption" color="secondary" numberOfLines={1}>
        {fileName}
      </Text>
    </Card>
  );
}
