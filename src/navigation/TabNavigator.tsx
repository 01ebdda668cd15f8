import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { haptics } from '../components/common/haptics';
import { Icon } from '../components/common/Icon';
import { Text } from '../components/common/Text';
import { useIsShortWindow } from '../components/common/windowLayout';
import { useReminderTap } from '../hooks/reminders/useReminderTap';
import { GoalsScreen } from '../screens/GoalsScreen';
import { HomeScreen } from '../screens/HomeScreen';
import { LibraryScreen } from '../screens/LibraryScreen';
import { ProgressScreen } from '../screens/ProgressScreen';
import { size, space } from '../theme/tokens';
import type { TabRoutes } from '../types/routes';
import { FocusScope } from './FocusScope';

const Tab = createBottomTabNavigator<TabRoutes>();

const ICONS = { Home: 'home', Goals: 'flag', Library: 'albums', Progress: 'stats-chart' } as const;
const BAR_HEIGHT = 58;

const getTintColor = (focused: boolean) => (focused ? 'accent' : 'muted');

export function TabNavigator() {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const isShortWindow = useIsShortWindow();
  useReminderTap();
  const tabBarStyle = {
    height: (isShortWindow ? size.touch : BAR_HEIGHT) + insets.bottom,
    paddingHorizontal: Math.max(insets.left, insets.right, (width - size.column) / 2),
  };
  return (
    <Tab.Navigator
      screenListeners={{ tabPress: haptics.select }}
      screenLayout={({ children }) => <FocusScope>{children}</FocusScope>}
      screenOptions={({ route: { name } }) => ({
        headerShown: false,
        title: t(`common.tabs.${name}`),
        tabBarAccessibilityLabel: t(`common.tabs.${name}`),
        tabBarStyle,
        tabBarLabelPosition: isShortWindow ? 'beside-icon' : 'below-icon',
        tabBarIcon: ({ focused }) => (
          <Icon name={focused ? ICONS[name] : `${ICONS[name]}-outline`} color={getTintColor(focused)} />
        ),
        // As in the systems' own tab bars, the labels keep their size: four must share the narrowest phone.
        tabBarLabel: ({ focused, children }) => (
          <Text
            preset="small"
            color={getTintColor(focused)}
            allowFontScaling={false}
            numberOfLines={1}
            style={isShortWindow && styles.labelBesideIcon}
          >
            {children}
          </Text>
        ),
      })}
    >
      <Tab.Screen name="Home" getComponent={() => HomeScreen} />
      <Tab.Screen name="Goals" getComponent={() => GoalsScreen} />
      <Tab.Screen name="Library" getComponent={() => LibraryScreen} />
      <Tab.Screen name="Progress" getComponent={() => ProgressScreen} />
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({ labelBesideIcon: { marginLeft: space.sm } });
