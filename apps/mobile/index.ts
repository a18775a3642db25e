// Hermes has no plural rules, and the catalogue needs them as it loads.
import 'intl-pluralrules';
import { registerRootComponent } from 'expo';
import { App } from './src/App';
import { startCrashReports } from './src/crash-reports/crash-reports';
import { cacheAppForOffline } from './src/platform/offline-cache';

void startCrashReports(process.env.EXPO_PUBLIC_SENTRY_DSN);
cacheAppForOffline();
registerRootComponent(App);
