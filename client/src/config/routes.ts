import type { DateLabel } from '@morning/core/dates';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabParams = {
  Today: undefined;
  History: undefined;
  Patterns: undefined;
  Companion: undefined;
  Settings: undefined;
};

export type StackParams = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Ritual: { date: DateLabel };
  CloseOut: { date: DateLabel };
  Day: { date: DateLabel };
  Paywall: undefined;
  Privacy: undefined;
  Terms: undefined;
  DeleteAccount: undefined;
};

export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- how React Navigation takes its types
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackParams {}
  }
}
