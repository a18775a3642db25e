import { t, type Equipment, type Problem } from '@hei/shared';
import type { Holders } from './find-holders';
import type { Answers, Question, RowValues } from './import.types';
import { uidOrderQuestion } from './questions';

const isLinked = (forms: string[], item: Equipment | undefined): boolean =>
  item?.rfidUid !== undefined && !item.deleted && forms.includes(item.rfidUid);

/** Sees that each RFID UID in the file goes to one item, in the right byte order. */
export class UidPlanner {
  readonly questions: Question[] = [];
  private readonly rowsByUid = new Map<string, number>();

  constructor(private readonly answers: Answers) {}

  problems(
    { rfidUid: forms = [] }: RowValues,
    row: number,
    current: Equipment | undefined,
    holders: Holders,
  ): Problem[] {
    if (isLinked(forms, current)) return [];
    for (const uid of forms) {
      const [holder] = holders.byUid.get(uid) ?? [];
      if (holder) {
        const message = t('refusals.uidTaken', { tagNo: holder.tagNo });
        return [{ code: 'uid-taken', field: 'rfidUid', relatedId: holder.id, message }];
      }
      const first = this.rowsByUid.get(uid);
      if (first)
        return [{ code: 'duplicate-uid', field: 'rfidUid', message: t('importing.duplicateUid', { row: first }) }];
      this.rowsByUid.set(uid, row);
    }
    return [];
  }

  choose({ rfidUid: forms = [] }: RowValues, row: number, current: Equipment | undefined): string | undefined {
    if (isLinked(forms, current)) return undefined;
    if (forms.length < 2) return forms[0];
    const { uidOrder } = this.answers;
    if (this.questions.length === 0) this.questions.push(uidOrderQuestion(row, forms, this.answers));
    return uidOrder && forms[uidOrder === 'reversed' ? 1 : 0];
  }
}
