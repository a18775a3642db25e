import type { Topic } from '../topic.types';
import { audit } from './audit';
import { bulkEdits } from './bulk-edits';
import { conflicts } from './conflicts';
import { equipment } from './equipment';
import { faults } from './faults';
import { inspections } from './inspections';
import { lots } from './lots';
import { places } from './places';
import { planning } from './planning';
import { time } from './time';

export const TOPICS: Topic[] = [
  equipment,
  places,
  lots,
  inspections,
  faults,
  bulkEdits,
  planning,
  audit,
  conflicts,
  time,
];
