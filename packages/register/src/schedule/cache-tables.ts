import type { Entity } from '@hei/shared';
import { FORMER_MEMBER_SQL } from '../as-at/former-members';
import { REVIEW_COUNT_SQL, REVIEW_STATE_SQL } from '../audit/review-cache';
import { PAST_COUNTS_SQL } from '../dashboard/trend-cache';
import { FAULT_STATE_SQL } from '../faults/fault-cache';
import { DEFERRED_ITEM_SQL, PACK_ITEM_SQL, PACK_STATE_SQL } from '../planning/planning-cache';
import { BACKLOG_SQL } from './backlog';
import { DISPUTED_DELETION_SQL, RIVAL_PLACE_SQL } from './dispute-cache';
import { FIELD_VALUES_SQL } from './field-values';
import { UNSETTLED_VISIT_SQL } from './missed-visit-cache';
import { SEARCH_INDEX_SQL } from './search-index';
import { CYCLE_MEMBER_SQL, LOT_ROUND_SQL, LOT_STATE_SQL, LOT_VISIT_SQL } from './lot-tables';
import { ITEM_VERDICTS_SQL } from './verdict-cache';

interface CacheTable {
  /** Passing all records of this type to `refreshCaches` fills the table. Without one, it fills itself or on demand. */
  builtFrom?: Entity;
  sql: string;
}

/**
 * Worked out from the facts, and never edited, synchronised or backed up. They need no migration: when this text or
 * `RULES_VERSION` changes, the next launch drops them and builds them again, in this order.
 */
export const CACHE_TABLES: Record<string, CacheTable> = {
  fault_state: { builtFrom: 'fault', sql: FAULT_STATE_SQL },
  cycle_member: { builtFrom: 'cycle', sql: CYCLE_MEMBER_SQL },
  lot_visit: { builtFrom: 'cycle', sql: LOT_VISIT_SQL },
  lot_round: { builtFrom: 'cycle', sql: LOT_ROUND_SQL },
  lot_state: { builtFrom: 'lot', sql: LOT_STATE_SQL },
  deleted_tag: {
    builtFrom: 'equipment',
    sql: `
  -- Items that have been deleted, by tag. A row stays when its item is brought back.
  CREATE TABLE deleted_tag (tagKey TEXT, equipmentId TEXT, PRIMARY KEY (tagKey, equipmentId)) WITHOUT ROWID;`,
  },
  schedule: {
    builtFrom: 'equipment',
    sql: `
  -- One row for each item, until it is deleted beyond dispute.
  -- Nothing is UNIQUE but the id: duplicates made offline are both kept.
  CREATE TABLE schedule (
    id TEXT NOT NULL,
    siteId TEXT,
    areaId TEXT NOT NULL,
    lotId TEXT,
    tagNo TEXT NOT NULL,
    tagKey TEXT NOT NULL,
    areaKey TEXT,
    lotKey TEXT,
    type TEXT,
    maker TEXT,
    needsAssessment INTEGER NOT NULL,
    installsOn TEXT,
    gradeOnTime TEXT NOT NULL,
    rfidUid TEXT,
    zone INTEGER NOT NULL,
    environment TEXT NOT NULL,
    protection TEXT NOT NULL,
    band TEXT NOT NULL,
    intervalMonths INTEGER NOT NULL,
    dueOn TEXT, -- null for removed equipment
    detailedBy TEXT NOT NULL,
    routineGrade TEXT NOT NULL,
    hasHighFault INTEGER NOT NULL,
    worstFault TEXT,
    lastCountedOn TEXT,
    lastSeenOn TEXT NOT NULL,
    coveredOn TEXT,
    lotBar TEXT,
    wasInOtherLot INTEGER NOT NULL,
    savedIn TEXT,
    suitability TEXT NOT NULL,
    outlook TEXT NOT NULL,
    lastVisits TEXT NOT NULL
  );
  CREATE UNIQUE INDEX schedule_by_id ON schedule (id);
  -- The trailing columns let the commonest filters and counts be answered without visiting the table.
  CREATE INDEX schedule_by_tag ON schedule (tagKey, zone, protection, siteId, lotId, rfidUid);
  CREATE INDEX schedule_by_due ON schedule (hasHighFault DESC, dueOn, tagKey, zone, protection, siteId, lotId);
  CREATE INDEX schedule_by_area ON schedule (areaId, tagKey, dueOn, rfidUid, suitability, needsAssessment);
  CREATE INDEX schedule_by_lot ON schedule (lotId, tagKey) WHERE lotId IS NOT NULL;
  CREATE INDEX schedule_from_other_lot ON schedule (lotId) WHERE wasInOtherLot;
  CREATE INDEX schedule_by_uid ON schedule (rfidUid) WHERE rfidUid IS NOT NULL;
  -- For the counts on Home, and the lists behind them.
  CREATE INDEX schedule_removed ON schedule (areaId) WHERE dueOn IS NULL;
  CREATE INDEX schedule_unsuitable ON schedule (areaId, tagKey) WHERE suitability = 'unsuitable' AND dueOn IS NOT NULL;
  CREATE INDEX schedule_to_assess ON schedule (areaId, tagKey) WHERE needsAssessment AND dueOn IS NOT NULL;
  CREATE INDEX schedule_to_install ON schedule (installsOn) WHERE installsOn IS NOT NULL;`,
  },
  search_index: { builtFrom: 'equipment', sql: SEARCH_INDEX_SQL },
  field_values: { builtFrom: 'equipment', sql: FIELD_VALUES_SQL },
  disputed_deletion: { builtFrom: 'equipment', sql: DISPUTED_DELETION_SQL },
  unsettled_visit: { builtFrom: 'equipment', sql: UNSETTLED_VISIT_SQL },
  deferred_item: { builtFrom: 'equipment', sql: DEFERRED_ITEM_SQL },
  pack_state: { builtFrom: 'workPack', sql: PACK_STATE_SQL },
  pack_item: { builtFrom: 'workPack', sql: PACK_ITEM_SQL },
  former_member: { sql: FORMER_MEMBER_SQL },
  review_state: { builtFrom: 'inspection', sql: REVIEW_STATE_SQL },
  review_count: { builtFrom: 'inspection', sql: REVIEW_COUNT_SQL },
  item_verdicts: { sql: ITEM_VERDICTS_SQL },
  backlog: { sql: BACKLOG_SQL },
  past_counts: { sql: PAST_COUNTS_SQL },
  rival_place: { builtFrom: 'conflict', sql: RIVAL_PLACE_SQL },
};
