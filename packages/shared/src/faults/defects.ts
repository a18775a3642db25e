import { t } from '../i18n';

/** What is wrong when a check fails, by the check's id. A fault is titled with it. */
const DEFECTS = new Map(
  Object.entries({
    'suits-zone': 'Not suitable for its zone',
    'circuit-label': 'Circuit label missing or illegible',
    'case-sound': 'Case, window or lens damaged',
    'no-alteration': 'Unapproved alteration outside',
    'entries-look': 'Bolt, gland or plug missing or wrong',
    'cable-sound': 'Cable damaged',
    'duct-seals': 'Duct, trunking or conduit not sealed',
    'bond-look': 'Earth bond missing or damaged',
    corrosion: 'Weakened by corrosion, weather or vibration',
    dirt: 'Build-up of dirt',
    'group-and-class': 'Group or temperature class inadequate for the area',
    'entries-tight': 'Bolt, gland or plug loose',
    breathers: 'Breather or drain blocked or damaged',
    'label-correct': 'Label names the wrong circuit',
    'no-inner-alteration': 'Unapproved alteration inside',
    terminals: 'Terminal loose or overheated',
    'spare-cores': 'Spare core not terminated or earthed',
    'cable-type': 'Wrong type of cable',
    'bond-tight': 'Earth connection loose or undersized',
    'loop-impedance': 'Earth loop impedance too high',
    insulation: 'Insulation resistance too low',
    'trip-settings': 'Fuse or trip wrongly rated or set',
    lamp: 'Wrong lamp type or wattage',
    'special-conditions': 'Special conditions of the certificate not met',
    'specified-fuse': 'Fuse is not the one specified',

    'd-clearance': 'Flanged joint obstructed',
    'd-gap': 'Flange gap too wide',
    'd-flamepaths': 'Flamepath or gasket dirty, painted or damaged',
    'd-stoppers': 'Stopper box or barrier gland not filled',

    'e-gaskets': 'Lid gasket damaged or unseated',
    'e-certified-parts': 'Uncertified part fitted inside',
    'e-distances': 'Creepage or clearance distance too small',
    'e-bunching': 'Conductors bunched together',
    'e-terminals-tight': 'Terminal not tightened',
    'e-insulation-dry': 'Insulating parts dirty or damp',
    'e-motor-trip': 'Motor protection trips too slowly',

    'n-sealed-devices': 'Sealed or enclosed-break device damaged',
    'n-breathing': 'Restricted-breathing case leaks',

    'i-barrier': 'Barrier or isolator missing, wrong or not earthed',
    'i-labelling': 'Circuit not marked as intrinsically safe',
    'i-documents': 'Device differs from the loop’s documents',
    'i-boards': 'Circuit board dirty or damaged',
    'i-wiring': 'Wiring differs from the loop drawing',
    'i-single-earth': 'Circuit earthed at more than one point',
    'i-screens': 'Cable screen wrongly earthed',
    'i-separation': 'Not separated from other circuits',

    'p-ducts': 'Purge duct or pipe damaged or disconnected',
    'p-clean-gas': 'Protective gas dirty or drawn from an unsafe place',
    'p-pressure': 'Purge pressure or flow too low',
    'p-spark-barriers': 'Spark or particle barrier missing or blocked',
    'p-inlet-temperature': 'Protective gas too hot at the inlet',
    'p-interlocks': 'Pressure alarm or interlock does not work',
    'p-purge-time': 'Purge time too short',

    't-dust-layer': 'Dust layer too thick',
    't-ratings': 'IP rating, dust group or surface temperature inadequate',
    't-seals': 'Dust seal damaged or unseated',
    't-dust-inside': 'Dust inside the case',

    'm-compound': 'Compound cracked, swollen or pulled away',
    'm-rating': 'Used beyond its rating',
    'm-supply': 'Supply exceeds the certified voltage or fault current',

    'o-level': 'Liquid level outside the marks',
    'o-leaks': 'Liquid leaking',
    'o-angle': 'Tilted beyond its limit',
    'o-seals': 'Seal damaged or breather blocked',
    'o-liquid': 'Liquid dirty or failed its test',
    'o-level-trip': 'Low-level protection does not work',

    'q-filler': 'Filler escaping',
    'q-factory-seal': 'Factory seal broken',
    'q-unopened': 'Opened on site',
  }),
);

export function defectOf(check: { id: string | undefined; text: string; defect?: string }): string {
  return check.defect ?? DEFECTS.get(check.id ?? '') ?? t('faults.failedCheck', { check: check.text });
}
