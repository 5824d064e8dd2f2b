import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccountPrompts } from '@/components/account/AccountPrompts';
import { useColor } from '@/config/colors';
import { navigationRef } from '@/config/navigationRef';
import type { StackParams } from '@/config/routes';
import { useAppSelector } from '@/features/store/hooks';
import { lateScreen } from './lateScreen';
import { linking } from './linking';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<StackParams>();

const Onboarding = lateScreen(
  async () => (await import('@/screens/OnboardingScreen')).OnboardingScreen,
);
const Ritual = lateScreen(async () => (await import('@/screens/RitualScreen')).RitualScreen);
const CloseOut = lateScreen(async () => (await import('@/screens/CloseOutScreen')).CloseOutScreen);
const Day = lateScreen(async () => (await import('@/screens/DayScreen')).DayScreen);
const Paywall = lateScreen(async () => (await import('@/screens/PaywallScreen')).PaywallScreen);
const Privacy = lateScreen(async () => (await import('@/screens/PrivacyScreen')).PrivacyScreen);
const Terms = lateScreen(async () => (await import('@/screens/TermsScreen')).TermsScreen);
const DeleteAccount = lateScreen(
  async () => (await import('@/screens/DeleteAccountScreen')).DeleteAccountScreen,
);

/** Another date is another screen, never new parameters for a flow that is being typed in. */
const byDate = ({ params }: { params: { date: string } }): string => params.date;

export function AppNavigator(): ReactNode {
  const { t } = useTranslation();
  const onboarded = useAppSelector(({ flags }) => flags.onboarded);
  const background = useColor('ground');

  return (
    <NavigationContainer
      ref={navigationRef}
      linking={linking}
      theme={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }}
      documentTitle={{ formatter: () => t('common.appName') }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {onboarded ? (
          <>
            <Stack.Screen name="Tabs" component={Tabs} />
            <Stack.Screen name="Ritual" component={Ritual} getId={byDate} />
            <Stack.Screen name="CloseOut" component={CloseOut} getId={byDate} />
            <Stack.Screen name="Day" component={Day} getId={byDate} />
            <Stack.Screen name="Paywall" component={Paywall} />
          </>
        ) : (
          <Stack.Screen name="Onboarding" component={Onboarding} />
        )}
        <Stack.Group navigationKey={String(onboarded)}>
          <Stack.Screen name="Privacy" component={Privacy} />
          <Stack.Screen name="Terms" component={Terms} />
          <Stack.Screen name="DeleteAccount" component={DeleteAccount} />
        </Stack.Group>
      </Stack.Navigator>
      <AccountPrompts />
    </NavigationContainer>
  );
}
