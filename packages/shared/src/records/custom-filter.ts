/** What a list asks of a custom field: an exact value (empty for none), part of a text, or a range with either end open. */
export type CustomFilter = { test: 'is' | 'has'; text: string } | { test: 'in'; from: string; to: string };

/** Such as `is:Acme`, `has:pump` or `in:10~20`, which is how a filter and an address hold it. */
export function writeCustomFilter(filter: CustomFilter): string | undefined {
  if (filter.test === 'in') return filter.from || filter.to ? `in:${filter.from}~${filter.to}` : undefined;
  return filter.test === 'is' || filter.text ? `${filter.test}:${filter.text}` : undefined;
}

export function readCustomFilter(written: string | undefined): CustomFilter | undefined {
  const [, test, text = ''] = /^(\w+):(.*)$/s.exec(written ?? '') ?? [];
  if (test === 'is' || test === 'has') return { test, text };
  const [from = '', to = ''] = text.split('~');
  return test === 'in' ? { test, from, to } : undefined;
}
