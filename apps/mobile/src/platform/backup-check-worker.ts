import { checkRecords } from '@hei/register/check-records';
import { answerWith } from './worker-calls';

answerWith(checkRecords);
