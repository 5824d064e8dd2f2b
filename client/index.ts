import 'react-native-get-random-values';
import './src/config/theme.css';
import { registerRootComponent } from 'expo';
import { App } from './src/App';
import { startCrashReports } from './src/device/crashReports';
import { configureNetwork } from './src/device/network';
import { finishSignInPopup } from './src/device/signInPopup';
import { startLoading } from './src/features/launch/startLoading';

// In this order: configuring NetInfo drops its listeners, and Bugsnag is one.
configureNetwork();
startCrashReports();

if (!finishSignInPopup()) {
  startLoading();
  registerRootComponent(App);
}
