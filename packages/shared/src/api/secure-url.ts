import { z } from 'zod';
import { t } from '../i18n';

const LOOPBACK = /^(localhost|127\.0\.0\.1|\[::1\])$/;

/** The base address of a backend or an authority. Tokens travel to it, so it is https unless it is this machine. */
export const secureUrlSchema = z
  .url({ protocol: /^https?$/, error: t('access.urlInvalid'), abort: true })
  .refine((address) => !/[?#@]/.test(address), t('access.urlHasExtras'))
  .refine((address) => {
    const { protocol, hostname } = new URL(address);
    return protocol === 'https:' || LOOPBACK.test(hostname);
  }, t('access.urlInsecure'))
  .overwrite((address) => new URL(address).href.replace(/\/+$/, ''));
