import { t } from '@hei/shared';

/** Entra's AADSTS codes for each common cause. They can change, so Microsoft's own words are always shown too. */
const CODES = {
  consent: [65001, 65004, 90094, 90095],
  assignment: [50105],
  redirect: [50011, 500113, 7000218, 9002326, 9002327],
  conditionalAccess: [53000, 53001, 53002, 53003, 53009],
};

type Cause = keyof typeof CODES;
export const REFUSAL_CAUSES = Object.keys(CODES) as Cause[];

export function explainCause(cause: Cause, redirectUri: string): string {
  return t(`login.refusal.${cause}.advice`, { redirectUri });
}

/** Takes the `error` and `error_description` that Microsoft sent. */
export function explainRefusal(params: Partial<Record<string, string>>, redirectUri: string): string {
  const { error = '', error_description: reason = error } = params;
  const code = Number(/AADSTS(\d+)/.exec(reason)?.[1]);
  const cause = error === 'consent_required' ? 'consent' : REFUSAL_CAUSES.find((each) => CODES[each].includes(code));
  const said = t('login.microsoftRefused', { reason });
  return cause ? `${explainCause(cause, redirectUri)}\n\n${said}` : said;
}
