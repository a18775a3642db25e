import { ImportScreen } from '../../screens/import/ImportScreen';
import type { Routes } from './route';

export type ImportParams = {
  Import: undefined;
};

export const IMPORT_ROUTES: Routes<ImportParams> = {
  Import: { screen: ImportScreen, url: 'import' },
};
