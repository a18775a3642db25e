// An entry's revisions, and its claim to be sent again, are only its sender's word. To reject what they do not bear out
// would strand real work, such as an edit whose revision a restored backend has lost. So the backend takes the change,
// and writes its history itself.

import { t } from '../i18n';
import type { Revision } from '../records';
import { relaxedFields } from './due-date-guards';
import { editBehind, valuesIn, valuesOfEdit } from './field-groups';
import type { RecordPlan } from './merge-record';
import { digest, revisionId, versionsOf } from './versions';

/** By `revisionId`: what the backend will hold once the entry is stored. */
type FindRevision = (id: string) => Revision | undefined;

/** A revision in the sender's name, of the guarded fields that the plan relaxes with no true record of that. */
export function missingRevision(
  plan: RecordPlan,
  senderName: string,
  findRevision: FindRevision,
): Revision | undefined {
  const { entity, payload } = plan.sent;
  const { next, conflicts = [] } = plan.merge;
  const before = plan.stored?.payload;
  if (!before || !next) return undefined;

  const known = versionsOf(before);
  const edits = versionsOf(payload)
    .flatMap((version) => (known.includes(version) ? [] : (findRevision(revisionId(version, entity, next.id)) ?? [])))
    .filter((edit) => !edit.deleted && edit.entity === entity && edit.entityId === next.id);
  const untold = plan.relaxed.filter((field) => {
    // A fault's closure says itself who made it, and when.
    if (field === 'status') return false;
    const isDisputed = conflicts.some(({ status, fields }) => status === 'open' && fields?.includes(field));
    const tellsOfIt = (edit: Revision): boolean =>
      relaxedFields(valuesOfEdit(edit, 'from'), valuesOfEdit(edit, 'to')).includes(field);
    return !isDisputed && !(edits.some(tellsOfIt) && editBehind([field], next, edits));
  });
  if (untold.length === 0) return undefined;

  const version = `untold:${digest([plan.key, before.version, next.version, next.updatedAt].join('/'))}`;
  const [from, to] = [valuesIn(before, untold), valuesIn(next, untold)];
  return {
    id: revisionId(version, entity, next.id),
    version,
    createdAt: next.updatedAt,
    createdBy: senderName,
    updatedAt: next.updatedAt,
    updatedBy: senderName,
    deleted: false,
    entity,
    entityId: next.id,
    changes: untold.map((field) => ({ field, from: from[field], to: to[field] })),
    reason: t('access.sentWithoutHistory'),
  };
}
