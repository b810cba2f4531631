import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useSelector } from 'react-redux';
import { DevicesProvider } from '../hooks/useDevices';
import { useServices } from '../platform/services';
import { ActivityScreen } from '../screens/Activity/ActivityScreen';
import { AddRideScreen } from '../screens/AddRide/AddRideScreen';
import { AddSessionSheet } from '../screens/Adjust/AddSessionSheet';
import { AdjustSheet } from '../screens/Adjust/AdjustSheet';
import { IllnessSheet } from '../screens/Adjust/IllnessSheet';
import { MoveSheet } from '../screens/Adjust/MoveSheet';
import { ShortenSheet } from '../screens/Adjust/ShortenSheet';
import { SkipSheet } from '../screens/Adjust/SkipSheet';
import { HeartRateScreen } from '../screens/Athlete/HeartRateScreen';
import { PaceScreen } from '../screens/Athlete/PaceScreen';
import { ReportHost } from '../screens/Changes/ReportHost';
import { Toast } from '../screens/Changes/Toast';
import { BriefingScreen } from '../screens/Coach/BriefingScreen';
import { FactsSheet } from '../screens/Coach/FactsSheet';
import { ConnectionsScreen } from '../screens/Connections/ConnectionsScreen';
import { CourseMapScreen } from '../screens/Course/CourseMapScreen';
import { CourseScreen } from '../screens/Course/CourseScreen';
import { CoursesScreen } from '../screens/Course/CoursesScreen';
import { RenameCourseScreen } from '../screens/Course/RenameCourseScreen';
import { DevicesScreen } from '../screens/Devices/DevicesScreen';
import { RideSetupScreen } from '../screens/Devices/RideSetupScreen';
import { CityPickerScreen } from '../screens/Games/CityPickerScreen';
import { RoutePickerScreen } from '../screens/Games/RoutePickerScreen';
import { SecretStageScreen } from '../screens/Games/SecretStageScreen';
import { GlossarySheet } from '../screens/Glossary/GlossarySheet';
import { GroupInviteScreen } from '../screens/GroupRide/GroupInviteScreen';
import { GroupLobbyScreen } from '../screens/GroupRide/GroupLobbyScreen';
import { GroupRideScreen } from '../screens/GroupRide/GroupRideScreen';

import { HistoryScreen } from '../screens/History/HistoryScreen';
import { ImportScreen } from '../screens/Import/ImportScreen';
import { LicencesScreen } from '../screens/Licences/LicencesScreen';
import { CacheErrorScreen } from '../screens/Loading/CacheErrorScreen';
import { LoadingScreen } from '../screens/Loading/LoadingScreen';
import { NotificationRouter } from '../screens/Notifications/NotificationRouter';
import { OnboardingScreen } from '../screens/Onboarding/OnboardingScreen';
import { OutdoorScreen } from '../screens/Outdoor/OutdoorScreen';
import { OutdoorSensorsScreen } from '../screens/OutdoorSetup/OutdoorSensorsScreen';
import { OutdoorSetupScreen } from '../screens/OutdoorSetup/OutdoorSetupScreen';
import { PasskeysScreen } from '../screens/Passkeys/PasskeysScreen';
import { PaywallScreen } from '../screens/Paywall/PaywallScreen';
import { PlanHistoryScreen } from '../screens/PlanHistory/PlanHistoryScreen';
import { PlanVersionScreen } from '../screens/PlanHistory/PlanVersionScreen';
import { EditPlanScreen } from '../screens/PlanSettings/EditPlanScreen';
import { PlanSettingsScreen } from '../screens/PlanSettings/PlanSettingsScreen';
import { TimeOffScreen } from '../screens/PlanSettings/TimeOffScreen';
import { NumbersScreen } from '../screens/Profile/NumbersScreen';
import { ProfileScreen } from '../screens/Profile/ProfileScreen';
import { RaceAnalysisScreen } from '../screens/RaceAnalysis/RaceAnalysisScreen';
import { AddRaceScreen } from '../screens/RaceEntry/AddRaceScreen';
import { RaceEventSheet } from '../screens/RaceEntry/RaceEventSheet';
import { RecoveryImportScreen } from '../screens/Recovery/RecoveryImportScreen';
import { RecoveryScreen } from '../screens/Recovery/RecoveryScreen';
import { RecoverySettingsScreen } from '../screens/Recovery/RecoverySettingsScreen';
import { RideScreen } from '../screens/Ride/RideScreen';
import { RideSummaryScreen } from '../screens/RideSummary/RideSummaryScreen';
import { ExportSheet } from '../screens/Session/ExportSheet';
import { SessionScreen } from '../screens/Session/SessionScreen';
import { DeleteAccountScreen } from '../screens/Settings/DeleteAccountScreen';
import { SettingsScreen } from '../screens/Settings/SettingsScreen';
import { SignOutSheet } from '../screens/Settings/SignOutSheet';
import { CodeScreen } from '../screens/SignIn/CodeScreen';
import { EmailScreen } from '../screens/SignIn/EmailScreen';
import { SubscriptionScreen } from '../screens/Subscription/SubscriptionScreen';
import { TaperScreen } from '../screens/Taper/TaperScreen';
import {
  selectCacheReadFailureCount,
  selectIsAuthRestored,
  selectIsRideOpen,
  selectPlan,
  selectUser,
  selectUserId,
} from '../store';
import { useTheme } from '../theme';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator();

const SHEET_OPTIONS = {
  presentation: 'transparentModal',
  animation: 'fade',
  animationDuration: 150,
};

function selectStage(state) {
  if (!selectIsAuthRestored(state)) return 'restoring';
  // A token that expires during a ride takes the rider to sign-in only after it.
  if (selectIsRideOpen(state)) return 'planned';
  if (!selectUserId(state)) return 'signedOut';
  if (!selectUser(state)) return 'loading';
  return selectPlan(state) ? 'planned' : 'onboarding';
}

const SCREENS_BY_STAGE = {
  signedOut: (
    <>
      <Stack.Screen name="Email" component={EmailScreen} />
      <Stack.Screen name="Code" component={CodeScreen} />
    </>
  ),
  loading: <Stack.Screen name="Loading" component={LoadingScreen} />,
  onboarding: <Stack.Screen name="Onboarding" component={OnboardingScreen} />,
  planned: (
    <>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="Session" component={SessionScreen} />
      <Stack.Screen name="Taper" component={TaperScreen} />
      <Stack.Screen name="Briefing" component={BriefingScreen} />
      <Stack.Screen name="Courses" component={CoursesScreen} />
      <Stack.Screen name="Course" component={CourseScreen} />
      <Stack.Screen name="CourseMap" component={CourseMapScreen} />
      <Stack.Screen name="RenameCourse" component={RenameCourseScreen} />
      <Stack.Screen name="AddRide" component={AddRideScreen} />
      <Stack.Screen name="AddRace" component={AddRaceScreen} />
      <Stack.Screen name="RaceAnalysis" component={RaceAnalysisScreen} />
      <Stack.Screen name="PlanHistory" component={PlanHistoryScreen} />
      <Stack.Screen name="PlanVersion" component={PlanVersionScreen} />
      <Stack.Screen name="PlanSettings" component={PlanSettingsScreen} />
      <Stack.Screen name="EditPlan" component={EditPlanScreen} />
      <Stack.Screen name="TimeOff" component={TimeOffScreen} />
      <Stack.Screen name="NextGoal" component={OnboardingScreen} />
      <Stack.Screen name="Activity" component={ActivityScreen} />
      <Stack.Screen name="History" component={HistoryScreen} />
      <Stack.Screen name="Profile" component={ProfileScreen} />
      <Stack.Screen name="Numbers" component={NumbersScreen} />
      <Stack.Screen name="Subscription" component={SubscriptionScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="Passkeys" component={PasskeysScreen} />
      <Stack.Screen name="Licences" component={LicencesScreen} />
      <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
      <Stack.Screen name="HeartRate" component={HeartRateScreen} />
      <Stack.Screen name="Pace" component={PaceScreen} />
      <Stack.Screen name="Connections" component={ConnectionsScreen} />
      <Stack.Screen name="Recovery" component={RecoveryScreen} />
      <Stack.Screen name="RecoverySettings" component={RecoverySettingsScreen} />
      <Stack.Screen name="RecoveryImport" component={RecoveryImportScreen} />
      <Stack.Screen name="Devices" component={DevicesScreen} />
      <Stack.Screen name="RideSetup" component={RideSetupScreen} />
      <Stack.Screen name="Ride" component={RideScreen} />
      <Stack.Screen name="OutdoorSetup" component={OutdoorSetupScreen} />
      <Stack.Screen name="OutdoorSensors" component={OutdoorSensorsScreen} />
      <Stack.Screen name="Outdoor" component={OutdoorScreen} />
      <Stack.Screen name="GroupRide" component={GroupRideScreen} />
      <Stack.Screen name="GroupInvite" component={GroupInviteScreen} />
      <Stack.Screen name="GroupLobby" component={GroupLobbyScreen} />
      <Stack.Screen name="RideSummary" component={RideSummaryScreen} />
      <Stack.Screen name="CityPicker" component={CityPickerScreen} />
      <Stack.Screen name="RoutePicker" component={RoutePickerScreen} />
      <Stack.Screen name="SecretStage" component={SecretStageScreen} />
      <Stack.Screen
        name="Paywall"
        component={PaywallScreen}
        options={{ animation: 'slide_from_bottom' }}
      />
      <Stack.Group screenOptions={SHEET_OPTIONS}>
        <Stack.Screen name="CoachFacts" component={FactsSheet} />
        <Stack.Screen name="Export" component={ExportSheet} />
        <Stack.Screen name="AddSession" component={AddSessionSheet} />
        <Stack.Screen name="Adjust" component={AdjustSheet} />
        <Stack.Screen name="Illness" component={IllnessSheet} />
        <Stack.Screen name="Move" component={MoveSheet} />
        <Stack.Screen name="RaceEvent" component={RaceEventSheet} />
        <Stack.Screen name="Shorten" component={ShortenSheet} />
        <Stack.Screen name="Skip" component={SkipSheet} />
      </Stack.Group>
    </>
  ),
};

/**
 * Shows the screens that fit the rider's stage, with reports and toasts above them. Reports wait
 * for the end of a ride.
 */
export function RootNavigator() {
  const { launchScreen } = useServices();
  const { scheme, colors } = useTheme();
  const stage = useSelector(selectStage);
  const isRideOpen = useSelector(selectIsRideOpen);
  const hasCacheReadFailed = useSelector(selectCacheReadFailureCount) > 0;

  if (stage === 'restoring') return hasCacheReadFailed ? <CacheErrorScreen /> : null;

  const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
  const theme = { ...baseTheme, colors: { ...baseTheme.colors, background: colors.page } };
  return (
    <NavigationContainer
      theme={theme}
      documentTitle={{ enabled: false }}
      onReady={launchScreen.hide}
    >
      <DevicesProvider>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          {SCREENS_BY_STAGE[stage]}
          <Stack.Screen navigationKey={stage} name="Import" component={ImportScreen} />
          <Stack.Group navigationKey={stage} screenOptions={SHEET_OPTIONS}>
            <Stack.Screen name="Glossary" component={GlossarySheet} />
            <Stack.Screen name="SignOut" component={SignOutSheet} />
          </Stack.Group>
        </Stack.Navigator>
      </DevicesProvider>
      {isRideOpen ? null : <ReportHost />}
      {stage === 'planned' ? <NotificationRouter /> : null}
      <Toast />
    </NavigationContainer>
  );
}
