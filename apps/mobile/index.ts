// Hermes has no plural rules, and the catalogue needs them as it loads.
import 'intl-pluralrules';
import { registerRootComponent } from 'expo';
import { App } from './src/App';
import { startCrashReports } from './src/crash-reports/crash-reports';
import { launch } from './src/platform/launch';

void startCrashReports(process.env.EXPO_PUBLIC_SENTRY_DSN);
launch(() => registerRootComponent(App));
