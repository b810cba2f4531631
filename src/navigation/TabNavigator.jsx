import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Flag from 'lucide-react-native/icons/flag';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Sun from 'lucide-react-native/icons/sun';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Icon } from '../components/Icon';
import { Row } from '../components/Stack';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { CoachScreen } from '../screens/Coach/CoachScreen';
import { UnreadMarker } from '../screens/Coach/UnreadMarker';
import { usePendingInvite } from '../screens/GroupRide/pendingInvite';
import { PlanScreen } from '../screens/Plan/PlanScreen';
import { ProgressScreen } from '../screens/Progress/ProgressScreen';
import { RacesScreen } from '../screens/Races/RacesScreen';
import { TodayScreen } from '../screens/Today/TodayScreen';
import { selectPlan } from '../store';
import { createStylesHook, spacing, ThemeProvider } from '../theme';

const Tabs = createBottomTabNavigator();

/** Above this, five labels overflow a 360-point bar. */
const MAX_LABEL_FONT_SCALE = 1.3;

const ICON_BY_ROUTE_NAME = {
  Today: Sun,
  Plan: CalendarDays,
  Races: Flag,
  Progress: TrendingUp,
  Coach: MessageSquareText,
};

/** The main tabs, above a bar that is dark in both schemes. */
export function TabNavigator() {
  const { t } = useTranslation();
  const isRunner = useSelector((state) => selectPlan(state)?.settings.sport === 'run');
  usePendingInvite();
  return (
    <Tabs.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false }}
    >
      <Tabs.Screen name="Today" component={TodayScreen} options={{ title: t('today.title') }} />
      <Tabs.Screen name="Plan" component={PlanScreen} options={{ title: t('plan.title') }} />
      {isRunner ? null : (
        <Tabs.Screen name="Races" component={RacesScreen} options={{ title: t('races.title') }} />
      )}
      <Tabs.Screen
        name="Progress"
        component={ProgressScreen}
        options={{ title: t('progress.title') }}
      />
      <Tabs.Screen name="Coach" component={CoachScreen} options={{ title: t('coachFeed.title') }} />
    </Tabs.Navigator>
  );
}

function TabBar({ state, descriptors, navigation, insets }) {
  const styles = useStyles();

  function selectTab(route) {
    navigation.emit({ type: 'tabPress', target: route.key });
    navigation.navigate(route.name);
  }

  return (
    <ThemeProvider scheme="dark">
      <Row role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
        {state.routes.map((route, index) => {
          const isSelected = index === state.index;
          const color = isSelected ? 'text' : 'secondary';
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-selected={isSelected}
              onPress={() => selectTab(route)}
              style={styles.tab}
            >
              <Icon glyph={ICON_BY_ROUTE_NAME[route.name]} color={color} size={23} />
              <Text variant="axis" color={color} maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}>
                {descriptors[route.key].options.title}
              </Text>
              {route.name === 'Coach' ? <UnreadMarker /> : null}
            </Touchable>
          );
        })}
      </Row>
    </ThemeProvider>
  );
}

const useStyles = createStylesHook((colors) => ({
  // The line parts the bar from a hero card that scrolls under it.
  bar: { borderTopWidth: 1, borderColor: colors.hairline, backgroundColor: colors.tabBar },
  tab: { flex: 1, alignItems: 'center', gap: spacing.xs, paddingTop: 10, paddingBottom: 6 },
}));
