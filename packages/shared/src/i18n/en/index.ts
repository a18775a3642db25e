export { common } from './common';
export { lotRules } from './lot-rules';
export { refusals } from './refusals';
export { schedule } from './schedule';
export { terms } from './terms';
export { validation } from './validation';
