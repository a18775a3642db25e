import * as plates from './nameplates';
import type { Nameplate, SampleItem, SampleSite } from './sample.types';

function item(
  tagNo: string,
  description: string,
  nameplate: Nameplate,
  risk: SampleItem['risk'],
  detailedDaysAgo?: number,
  extra?: SampleItem['extra'],
): SampleItem {
  return { tagNo, description, nameplate, risk, detailedDaysAgo, extra };
}

function numbered(prefix: string, first: number, count: number): string[] {
  return Array.from({ length: count }, (_, index) => `${prefix}-${first + index}`);
}

export const JUNCTION_BOX_TAGS = numbered('JB', 1101, 6);
export const FLOODLIGHT_TAGS = numbered('LF', 1301, 10);
export const METER_TAGS = numbered('FT', 1401, 10);
export const BELT_SWITCH_TAGS = numbered('ZS', 2201, 8);

export const TERMINAL: SampleSite = {
  name: 'Harbour Fuel Terminal',
  enteredDaysAgo: 800,
  crewHours: 3,
  areas: [
    {
      name: 'Tank Farm',
      zone: 1,
      environment: 'moderate',
      gasGroup: 'IIA',
      tempClass: 'T3',
      items: [
        ...JUNCTION_BOX_TAGS.map((tag, n) =>
          item(tag, `Junction box, tank ${n + 1}`, plates.JUNCTION_BOX, [2, 3], 810),
        ),
        item('M-1110', 'Transfer pump motor, 15 kW', plates.GAS_MOTOR, [3, 4], 805, { rfidUid: 'E004015000001110' }),
        item('M-1111', 'Standby pump motor, 15 kW', plates.GAS_MOTOR, [3, 4], 805, { rfidUid: 'E004015000001111' }),
        item('HS-1112', 'Pump start and stop station', plates.CONTROL_STATION, [2, 3], 860),
        item('HS-1113', 'Old sump pump starter', plates.CONTROL_STATION, [2, 3], 860),
      ],
    },
    {
      name: 'Tank Interiors',
      zone: 0,
      environment: 'moderate',
      gasGroup: 'IIA',
      tempClass: 'T3',
      items: [
        item('LT-1201', 'Radar level gauge, tank 1', plates.TRANSMITTER, [3, 5], 802, { rfidUid: 'E004015000001201' }),
      ],
    },
    {
      name: 'Road Loading Bay',
      zone: 2,
      environment: 'moderate',
      gasGroup: 'IIA',
      tempClass: 'T3',
      items: [
        // Just short of their 36 months, so that the lot is due but not overdue.
        ...FLOODLIGHT_TAGS.map((tag, n) => item(tag, `Floodlight, gantry ${n + 1}`, plates.FLOODLIGHT, [2, 2], 1083)),
        item('XV-1320', 'Loading arm shut-off solenoid', plates.SOLENOID, [2, 3], 900),
        item('HS-1321', 'Emergency stop', plates.CONTROL_STATION, [1, 5], 1110),
      ],
    },
    {
      name: 'Transfer Metering Skid',
      zone: 1,
      environment: 'moderate',
      gasGroup: 'IIA',
      tempClass: 'T3',
      // Alike and in no lot, so one is suggested. They were inspected late, which gives the trend a dip.
      items: METER_TAGS.map((tag, n) =>
        item(tag, `Flow meter, stream ${n + 1}`, plates.TRANSMITTER, [3, 3], n < 4 ? 1040 : 985),
      ),
    },
  ],
};

export const MILL: SampleSite = {
  name: 'Riverside Flour Mill',
  enteredDaysAgo: 150,
  crewHours: 2,
  areas: [
    {
      name: 'Silo Interiors',
      zone: 20,
      environment: 'moderate',
      dustGroup: 'IIIB',
      maxSurfaceTemp: 200,
      items: [
        item('LS-2101', 'High level switch, silo 1', plates.DUST_SWITCH, [3, 4], 200),
        item('LS-2102', 'High level switch, silo 2', plates.DUST_SWITCH, [3, 4], 345),
      ],
    },
    {
      name: 'Conveyor Gallery',
      zone: 21,
      environment: 'moderate',
      dustGroup: 'IIIB',
      maxSurfaceTemp: 200,
      items: [
        ...BELT_SWITCH_TAGS.map((tag, n) => item(tag, `Belt drift switch ${n + 1}`, plates.DUST_SWITCH, [3, 3], 715)),
        item('M-2210', 'Bucket elevator motor, 11 kW', plates.DUST_MOTOR, [4, 4], 390, { rfidUid: 'E004015000002210' }),
        item('M-2211', 'Belt conveyor motor, 7.5 kW', plates.DUST_MOTOR, [3, 4], 300),
      ],
    },
    {
      name: 'Packing Hall',
      zone: 22,
      environment: 'benign',
      dustGroup: 'IIIB',
      maxSurfaceTemp: 200,
      items: [
        item('M-2301', 'Bag filler motor, 4 kW', plates.DUST_MOTOR, [2, 3], 420),
        item('M-2302', 'Dust extractor fan motor, 5.5 kW', plates.DUST_MOTOR, [3, 3], 420),
      ],
    },
  ],
};

const COMPRESSOR_STATION: SampleSite = {
  name: 'Upland Compressor Station',
  enteredDaysAgo: 60,
  crewHours: 1,
  areas: [
    {
      name: 'Compressor House',
      zone: 1,
      environment: 'harsh',
      gasGroup: 'IIB',
      tempClass: 'T3',
      items: [
        item('M-3101', 'Lube oil pump motor, 5.5 kW', plates.GAS_MOTOR, [4, 5], 180, { rfidUid: 'E004015000003101' }),
        item('PT-3102', 'Discharge pressure transmitter', plates.TRANSMITTER, [3, 3], 240),
        item('XV-3103', 'Blowdown valve solenoid', plates.SOLENOID, [3, 4], 590),
        // Zone 2 equipment in Zone 1: the plant's one unsuitable item.
        item('LF-3104', 'Roof light', plates.FLOODLIGHT, [2, 4], 240),
        item('JB-3105', 'Vibration probe junction box', plates.JUNCTION_BOX, [2, 3]),
      ],
    },
    {
      name: 'Analyser Shelter',
      zone: 2,
      environment: 'benign',
      gasGroup: 'IIC',
      tempClass: 'T3',
      items: [
        item('AT-3201', 'Gas chromatograph cabinet', plates.PURGED_CABINET, [3, 4], 705),
        item('TT-3202', 'Sample line temperature transmitter', plates.TRANSMITTER, [1, 3], 330),
      ],
    },
  ],
};

export const SAMPLE_SITES = [TERMINAL, MILL, COMPRESSOR_STATION];
