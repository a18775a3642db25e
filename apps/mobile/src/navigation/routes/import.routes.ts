import { guarded } from '../../features/people/guarded';
import { ImportScreen } from '../../screens/import/ImportScreen';
import type { Routes } from './route';

export type ImportParams = {
  Import: undefined;
};

export const IMPORT_ROUTES: Routes<ImportParams> = {
  Import: { screen: guarded('import', ImportScreen), url: 'import' },
};
