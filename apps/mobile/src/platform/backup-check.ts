export { checkBackup } from '@hei/register';
