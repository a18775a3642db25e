import { createLot, reviewLot, updateLot, type LotDetail, type LotPatch, type LotReview } from '@hei/register';
import { changedFields, FULL_PERCENT, LONGEST_LOT_MONTHS, lotInputSchema, type LotInput } from '@hei/shared';
import { useState } from 'react';
import { useForm, type Form } from '../../../hooks/useForm';
import { useSteadyQuery } from '../../../hooks/useRegisterQuery';

export interface LotValues {
  name: string;
  siteId: string | undefined;
  samplePercent: string;
  intervalMonths: string;
  memberIds: string[];
}

function valuesOf(detail: LotDetail | undefined, siteId: string | undefined): LotValues {
  return {
    name: detail?.lot.name ?? '',
    siteId: detail?.lot.siteId ?? siteId,
    samplePercent: String(detail?.samplePercent ?? FULL_PERCENT),
    intervalMonths: String(detail?.lot.intervalMonths ?? LONGEST_LOT_MONTHS),
    memberIds: detail?.memberIds ?? [],
  };
}

function toInput(values: LotValues): LotInput {
  const numberOf = (text: string): number => (/^\s*\d+\s*$/.test(text) ? Number(text) : NaN);
  return {
    ...values,
    siteId: values.siteId ?? '',
    samplePercent: numberOf(values.samplePercent),
    intervalMonths: numberOf(values.intervalMonths),
  };
}

interface Options {
  /** Missing for a new lot. */
  detail: LotDetail | undefined;
  siteId: string | undefined;
  onSaved(lotId: string): void;
}

/** The form, and what the lot rules say of it as it stands. */
export function useLotForm({ detail, siteId, onSaved }: Options): [Form<LotValues>, LotReview | undefined] {
  const lotId = detail?.lot.id;
  const [initialValues] = useState(() => valuesOf(detail, siteId));
  // Only what was changed is sent, so a failure that syncs meanwhile is not taken for a wish to lower the percentage.
  function patchOf(input: LotInput): LotPatch {
    if (!lotId) return input;
    const changed = changedFields(toInput(initialValues), input);
    return changed.memberIds ? { ...changed, shownMemberIds: initialValues.memberIds } : changed;
  }

  const form = useForm({
    initialValues,
    schema: lotInputSchema,
    toInput,
    async save(register, typed, options) {
      const { inheritsHold } = await reviewLot(register, lotId, patchOf(typed));
      const input = inheritsHold ? { ...typed, samplePercent: FULL_PERCENT } : typed;
      if (!lotId) return createLot(register, input, options);
      await updateLot(register, lotId, patchOf(input), options);
      return lotId;
    },
    onSaved,
  });

  // The name and interval bear on no lot rule, so typing them reads nothing.
  const { name, intervalMonths, ...ruled } = patchOf(toInput(form.values));
  return [form, useSteadyQuery(reviewLot, lotId, ruled).data];
}
