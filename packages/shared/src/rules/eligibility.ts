import { t } from '../i18n';
import type { Equipment } from '../records';
import type { Band, Concept } from '../types/vocabulary.types';
import { groupBy } from '../utils/collections';
import type { Problem } from '../utils/refusal';
import { conceptKey, profileOf } from './lot-visits';
import type { Surroundings } from './risk';
import { isRated } from './suitability';

const TAGS_NAMED = 3;

/** What keeps an item out of any lot, besides its band. */
export type LotBar = 'movable' | 'unrated';

export function lotBarOf(item: Parameters<typeof isRated>[0] & Pick<Equipment, 'movable'>): LotBar | null {
  return item.movable ? 'movable' : isRated(item) ? null : 'unrated';
}

export interface LotMember extends Surroundings {
  tagNo: string;
  siteId: string | undefined;
  protection: readonly Concept[];
  band: Band;
  lotBar: LotBar | null;
}

function nameTags(members: readonly LotMember[]): string {
  const tags = members.slice(0, TAGS_NAMED).map((member) => member.tagNo);
  const others = members.length - tags.length;
  return others > 0 ? t('lotRules.andMore', { tags: tags.join(', '), count: others }) : tags.join(', ');
}

const MUST_MATCH = {
  'mixed-zones': (member: LotMember) => t('terms.zone', { zone: member.zone }),
  'mixed-environments': (member: LotMember) => t(`terms.environment.${member.environment}`),
  'mixed-protection': (member: LotMember) => `Ex ${conceptKey(member.protection)}`,
};

/** Every reason why these items cannot be sampled as one lot. */
export function eligibilityProblems(siteId: string, members: readonly LotMember[]): Problem[] {
  const problems: Problem[] = [];
  const profiles = [...groupBy(members, (member) => profileOf(member, member.protection)).values()];
  for (const code of Object.keys(MUST_MATCH) as (keyof typeof MUST_MATCH)[]) {
    const kinds = [...groupBy(profiles, ([first]) => MUST_MATCH[code](first))];
    if (kinds.length < 2) continue;
    const found = kinds.map(([label, groups]) => `${label} (${nameTags(groups.flat())})`).join('; ');
    problems.push({ code, field: 'memberIds', message: t(`lotRules.${code}`, { found }) });
  }
  const barred = {
    'mixed-sites': members.filter((member) => member.siteId !== siteId),
    'high-band': members.filter((member) => member.band === 'high'),
    movable: members.filter((member) => member.lotBar === 'movable'),
    unrated: members.filter((member) => member.lotBar === 'unrated'),
  };
  for (const code of Object.keys(barred) as (keyof typeof barred)[]) {
    if (barred[code].length === 0) continue;
    problems.push({ code, field: 'memberIds', message: t(`lotRules.${code}`, { tags: nameTags(barred[code]) }) });
  }
  return problems;
}
