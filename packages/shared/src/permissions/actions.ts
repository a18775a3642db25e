import { t } from '../i18n';

/** From least to most trusted. Each role may do all that those before it may. */
export const ROLES = ['Viewer', 'Inspector', 'Engineer', 'Admin'] as const;
export type Role = (typeof ROLES)[number];

/**
 * Every action, with the least role that may take it. Screens, commands and the server all read this table.
 * Reading and exporting are open to every role, so they are not listed.
 */
export const LEAST_ROLE = {
  inspect: 'Inspector',
  'raise-fault': 'Inspector',
  'repair-fault': 'Inspector',
  'recheck-fault': 'Inspector',
  'link-tag': 'Inspector',
  'replace-unit': 'Inspector',
  'correct-nameplate': 'Inspector',
  'add-found-equipment': 'Inspector',
  'attach-file': 'Inspector',
  'restore-backup': 'Inspector',

  'edit-equipment': 'Engineer',
  'set-risk': 'Engineer',
  'edit-places': 'Engineer',
  'manage-lots': 'Engineer',
  'plan-work': 'Engineer',
  'defer-inspection': 'Engineer',
  import: 'Engineer',
  'enter-past-inspection': 'Engineer',
  'give-verdict': 'Engineer',
  'replace-without-nameplate': 'Engineer',
  'remove-equipment': 'Engineer',
  delete: 'Engineer',
  'void-inspection': 'Engineer',
  'assign-fault': 'Engineer',
  'lower-severity': 'Engineer',
  'extend-deadline': 'Engineer',
  'withdraw-fault': 'Engineer',
  'settle-conflict': 'Engineer',
  'approve-work': 'Engineer',
  'customise-register': 'Engineer',
  'review-inspection': 'Engineer',
  'record-competence': 'Engineer',
  'edit-certificates': 'Engineer',

  'set-up-backend': 'Admin',
  'manage-people': 'Admin',
} as const satisfies Record<string, Role>;

export type Action = keyof typeof LEAST_ROLE;
/** What a change to a record can need. An Engineer may take all of these. */
export type RecordAction = { [A in Action]: (typeof LEAST_ROLE)[A] extends 'Admin' ? never : A }[Action];

export function hasRole(role: Role, least: Role): boolean {
  return ROLES.indexOf(role) >= ROLES.indexOf(least);
}

export function can(role: Role, action: Action): boolean {
  return hasRole(role, LEAST_ROLE[action]);
}

/** Such as "Only an Engineer or an Admin can void an inspection." */
export function whoCan(action: Action): string {
  return t('roles.only', { who: t(`roles.atLeast.${LEAST_ROLE[action]}`), action: t(`roles.action.${action}`) });
}

/** For the person who is refused: who can, and their own role. */
export function whyNot(role: Role, action: Action): string {
  return `${whoCan(action)} ${t('roles.yours', { role: t(`roles.name.${role}`) })}`;
}

/** An author's name for a history, with the sender's if that was someone else. */
export function authorAndSender(author: string, sentBy: string | undefined): string {
  return sentBy ? t('roles.sentBy', { author, sentBy }) : author;
}
