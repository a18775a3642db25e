import type { Nameplate } from './sample.types';

// The makers, models and certificate numbers are invented.

export const JUNCTION_BOX: Nameplate = {
  type: 'junction-box',
  manufacturer: 'Sample Enclosures',
  model: 'TB-220',
  protection: ['e'],
  epl: 'Gb',
  group: 'IIC',
  tempClass: 'T6',
  marking: 'II 2G Ex eb IIC T6 Gb',
  certNo: 'IECEx SMP 19.0041',
};

export const FLOODLIGHT: Nameplate = {
  type: 'luminaire',
  manufacturer: 'Sample Lighting',
  model: 'FL-150N',
  protection: ['n'],
  epl: 'Gc',
  group: 'IIC',
  tempClass: 'T4',
  marking: 'II 3G Ex nR IIC T4 Gc',
  certNo: 'IECEx SMP 18.0112',
};

export const GAS_MOTOR: Nameplate = {
  type: 'motor',
  manufacturer: 'Sample Drives',
  model: 'DM-160L',
  protection: ['d', 'e'],
  epl: 'Gb',
  group: 'IIB',
  tempClass: 'T4',
  marking: 'II 2G Ex db eb IIB T4 Gb',
  certNo: 'IECEx SMP 17.0078X',
};

export const CONTROL_STATION: Nameplate = {
  type: 'control-station',
  manufacturer: 'Sample Enclosures',
  model: 'CS-3',
  protection: ['d'],
  epl: 'Gb',
  group: 'IIC',
  tempClass: 'T6',
  marking: 'II 2G Ex db IIC T6 Gb',
  certNo: 'IECEx SMP 20.0019',
};

export const TRANSMITTER: Nameplate = {
  type: 'instrument',
  manufacturer: 'Sample Instruments',
  model: 'TX-40',
  protection: ['i'],
  epl: 'Ga',
  group: 'IIC',
  tempClass: 'T4',
  marking: 'II 1G Ex ia IIC T4 Ga',
  certNo: 'IECEx SMP 21.0203',
};

export const PURGED_CABINET: Nameplate = {
  type: 'panel',
  manufacturer: 'Sample Instruments',
  model: 'PC-800',
  protection: ['p'],
  epl: 'Gb',
  group: 'IIC',
  tempClass: 'T4',
  marking: 'II 2G Ex pxb IIC T4 Gb',
  certNo: 'IECEx SMP 20.0157X',
};

export const SOLENOID: Nameplate = {
  type: 'actuator',
  manufacturer: 'Sample Valves',
  model: 'SV-24M',
  protection: ['m'],
  epl: 'Gb',
  group: 'IIC',
  tempClass: 'T5',
  marking: 'II 2G Ex mb IIC T5 Gb',
  certNo: 'IECEx SMP 19.0230',
};

export const DUST_MOTOR: Nameplate = {
  type: 'motor',
  manufacturer: 'Sample Drives',
  model: 'DM-132T',
  protection: ['t'],
  epl: 'Db',
  group: 'IIIC',
  surfaceTemp: 125,
  marking: 'II 2D Ex tb IIIC T125 °C Db',
  certNo: 'IECEx SMP 18.0066',
};

export const DUST_SWITCH: Nameplate = {
  type: 'instrument',
  manufacturer: 'Sample Instruments',
  model: 'RP-12',
  protection: ['t'],
  epl: 'Da',
  group: 'IIIC',
  surfaceTemp: 85,
  marking: 'II 1D Ex ta IIIC T85 °C Da',
  certNo: 'IECEx SMP 22.0009',
};
