// Hermes has no plural rules, and the catalogue needs them as it loads.
import 'intl-pluralrules';
import { registerRootComponent } from 'expo';
import { App } from './src/App';

registerRootComponent(App);
