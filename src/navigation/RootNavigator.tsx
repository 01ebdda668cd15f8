import { NavigationContainer } from '@react-navigation/native';
import { createStackNavigator, type StackNavigationOptions } from '@react-navigation/stack';
import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { useReducedMotion } from 'react-native-reanimated';
import { DoubleTapGuard } from '../components/common/DoubleTapGuard';
import { useTheme } from '../context/ThemeContext';
import { AboutScreen } from '../screens/AboutScreen';
import { BuilderScreen } from '../screens/BuilderScreen';
import { BuiltClassScreen } from '../screens/BuiltClassScreen';
import { ClassChangesScreen } from '../screens/ClassChangesScreen';
import { ClassEditorScreen } from '../screens/ClassEditorScreen';
import { ClassPreviewScreen } from '../screens/ClassPreviewScreen';
import { DownloadsScreen } from '../screens/DownloadsScreen';
import { GlossaryScreen } from '../screens/GlossaryScreen';
import { GoalDetailScreen } from '../screens/GoalDetailScreen';
import { HiddenExercisesScreen } from '../screens/HiddenExercisesScreen';
import { InterruptedClassScreen } from '../screens/InterruptedClassScreen';
import { MethodScreen } from '../screens/MethodScreen';
import { MilestonesScreen } from '../screens/MilestonesScreen';
import { PaywallScreen } from '../screens/PaywallScreen';
import { PlayerScreen } from '../screens/PlayerScreen';
import { PracticeScreen } from '../screens/PracticeScreen';
import { ReminderSetupScreen } from '../screens/ReminderSetupScreen';
import { SafetyNoteScreen } from '../screens/SafetyNoteScreen';
import { SavedClassScreen } from '../screens/SavedClassScreen';
import { SavedScreen } from '../screens/SavedScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { SoundScreen } from '../screens/SoundScreen';
import { SpecialsScreen } from '../screens/SpecialsScreen';
import { SplitsCheckScreen } from '../screens/SplitsCheckScreen';
import { StepScreen } from '../screens/StepScreen';
import { StepsScreen } from '../screens/StepsScreen';
import { SummaryScreen } from '../screens/SummaryScreen';
import { WelcomeScreen } from '../screens/WelcomeScreen';
import { useAppSelector } from '../state/hooks';
import type { Routes } from '../types/routes';
import { FocusScope } from './FocusScope';
import { navigationThemes } from './navigationTheme';
import { TabNavigator } from './TabNavigator';
import { useDocumentLanguage } from './useDocumentLanguage';

const Stack = createStackNavigator<Routes>();

// Screens draw their own headers. Without `flex`, a card in a browser grows with its content and never scrolls.
const OPTIONS: StackNavigationOptions = { headerShown: false, cardStyle: { flex: 1 } };
const STILL_OPTIONS: StackNavigationOptions = { ...OPTIONS, animation: 'none' };

/** With Metro's `inlineRequires`, `getComponent` defers loading a screen's modules until it first opens. */
export function RootNavigator() {
  const { t } = useTranslation();
  const { scheme } = useTheme();
  const reducedMotion = useReducedMotion();
  const fadeIn: StackNavigationOptions = { animation: reducedMotion ? 'none' : 'fade' };
  const welcomed = useAppSelector((state) => state.settings.welcomed);
  useDocumentLanguage();
  return (
    <NavigationContainer theme={navigationThemes[scheme]} documentTitle={{ formatter: () => t('common.appName') }}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <Stack.Navigator
        screenOptions={reducedMotion ? STILL_OPTIONS : OPTIONS}
        layout={({ state, children }) => <DoubleTapGuard transitionKey={state}>{children}</DoubleTapGuard>}
        screenLayout={({ children }) => <FocusScope>{children}</FocusScope>}
      >
        {welcomed ? (
          <>
            <Stack.Screen name="Tabs" getComponent={() => TabNavigator} />
            <Stack.Screen name="GoalDetail" getComponent={() => GoalDetailScreen} />
            <Stack.Screen name="Specials" getComponent={() => SpecialsScreen} />
            <Stack.Screen name="SafetyNote" getComponent={() => SafetyNoteScreen} />
            <Stack.Screen name="Builder" getComponent={() => BuilderScreen} />
            <Stack.Screen name="BuiltClass" getComponent={() => BuiltClassScreen} />
            <Stack.Screen name="ClassPreview" getComponent={() => ClassPreviewScreen} />
            <Stack.Screen name="ClassChanges" getComponent={() => ClassChangesScreen} />
            <Stack.Screen name="InterruptedClass" getComponent={() => InterruptedClassScreen} />
            <Stack.Screen name="Saved" getComponent={() => SavedScreen} />
            <Stack.Screen name="SavedClass" getComponent={() => SavedClassScreen} />
            <Stack.Screen name="ClassEditor" getComponent={() => ClassEditorScreen} />
            <Stack.Screen name="HiddenExercises" getComponent={() => HiddenExercisesScreen} />
            <Stack.Screen name="Glossary" getComponent={() => GlossaryScreen} />
            <Stack.Screen name="Steps" getComponent={() => StepsScreen} />
            <Stack.Screen name="Step" getComponent={() => StepScreen} />
            <Stack.Screen name="ReminderSetup" getComponent={() => ReminderSetupScreen} />
            <Stack.Screen name="Downloads" getComponent={() => DownloadsScreen} />
            <Stack.Screen name="SplitsCheck" getComponent={() => SplitsCheckScreen} />
            <Stack.Screen name="Milestones" getComponent={() => MilestonesScreen} />
            <Stack.Screen name="Paywall" getComponent={() => PaywallScreen} />
            <Stack.Screen name="Settings" getComponent={() => SettingsScreen} />
            <Stack.Screen name="Sound" getComponent={() => SoundScreen} />
            <Stack.Screen name="Method" getComponent={() => MethodScreen} />
            <Stack.Screen name="About" getComponent={() => AboutScreen} />
            <Stack.Screen name="Player" getComponent={() => PlayerScreen} options={fadeIn} />
            <Stack.Screen name="Practice" getComponent={() => PracticeScreen} />
            <Stack.Screen
              name="Summary"
              getComponent={() => SummaryScreen}
              options={{ ...fadeIn, gestureEnabled: false }}
            />
          </>
        ) : (
          <Stack.Screen name="Welcome" getComponent={() => WelcomeScreen} />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
