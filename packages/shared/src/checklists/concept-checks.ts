import type { Concept } from '../types/vocabulary.types';
import { check, coreCheck, type Check } from './check.types';

const INCREASED_SAFETY: Check[] = [
  coreCheck('e-gaskets', 'detailed', 'high', 'The lid gasket is whole, supple and seated all the way round.'),
  coreCheck('e-certified-parts', 'detailed', 'high', 'Every part inside is one that the certificate allows.'),
  coreCheck('e-distances', 'detailed', 'high', 'Live parts keep their creepage and clearance distances.'),
  check('e-bunching', 'detailed', 'low', 'Conductors lie apart, not tied in bundles that trap heat.'),
  coreCheck('e-terminals-tight', 'detailed', 'medium', 'Every terminal is tightened, the unused ones too.'),
  check('e-insulation-dry', 'detailed', 'medium', 'Insulating parts are clean and dry.'),
  check('e-motor-trip', 'detailed', 'high', 'A motor’s protection trips within the time on its nameplate.'),
];

const SPECIFIED_FUSE = check('specified-fuse', 'detailed', 'high', 'The fuse is the one that the maker specifies.');

export const CONCEPT_CHECKS: Record<Concept, Check[]> = {
  d: [
    check('d-clearance', 'visual', 'medium', 'Flanged joints have the required free space around them.'),
    check('d-gap', 'close', 'high', 'A feeler gauge finds each flange gap within its limit.', 'mm'),
    coreCheck(
      'd-flamepaths',
      'detailed',
      'high',
      'Flamepath faces are clean, unpainted and unscored, and gaskets are sound.',
    ),
    check('d-stoppers', 'detailed', 'high', 'Stopper boxes and barrier glands are filled with compound.'),
  ],
  e: INCREASED_SAFETY,
  n: [
    ...INCREASED_SAFETY,
    check('n-sealed-devices', 'detailed', 'high', 'Sealed and enclosed-break devices are intact.'),
    check('n-breathing', 'detailed', 'high', 'A restricted-breathing case holds its test pressure.'),
  ],
  i: [
    coreCheck(
      'i-barrier',
      'visual',
      'high',
      'The barrier or isolator is fitted, is the documented type and is earthed.',
    ),
    check('i-labelling', 'visual', 'low', 'The circuit is marked as intrinsically safe.'),
    check('i-documents', 'close', 'high', 'The device is the one named in the loop’s documents.'),
    check('i-boards', 'detailed', 'medium', 'Circuit boards are clean and undamaged.'),
    coreCheck('i-wiring', 'detailed', 'high', 'Traced end to end, the wiring matches the loop drawing.'),
    check('i-single-earth', 'detailed', 'medium', 'The circuit is earthed at one point only, or not at all.'),
    check('i-screens', 'detailed', 'medium', 'Cable screens are earthed as the drawing shows.'),
    check('i-separation', 'detailed', 'high', 'It is kept apart from other circuits in shared boxes and cables.'),
  ],
  p: [
    check('p-ducts', 'visual', 'high', 'Purge ducts and pipes are whole and connected.'),
    check('p-clean-gas', 'visual', 'medium', 'The protective gas is clean and comes from a safe place.'),
    coreCheck('p-pressure', 'visual', 'high', 'The pressure or flow reads at least the minimum on the nameplate.'),
    check('p-spark-barriers', 'close', 'medium', 'Spark and particle barriers on the outlet are fitted and clear.'),
    check('p-inlet-temperature', 'detailed', 'medium', 'The gas enters below its highest allowed temperature.'),
    coreCheck('p-interlocks', 'detailed', 'high', 'Losing pressure sets off the alarms and interlocks.'),
    check('p-purge-time', 'detailed', 'high', 'The purge runs its full time before power can come on.'),
  ],
  t: [
    coreCheck('t-dust-layer', 'visual', 'medium', 'No dust layer on it is thicker than its marking allows.'),
    check('t-ratings', 'close', 'high', 'Its IP rating, dust group and surface temperature suit the dust here.'),
    coreCheck('t-seals', 'detailed', 'high', 'Dust seals are whole and seated.'),
    coreCheck('t-dust-inside', 'detailed', 'high', 'No dust has got inside.'),
  ],
  m: [
    coreCheck('m-compound', 'visual', 'high', 'The compound has not cracked, swollen or pulled away.'),
    check('m-rating', 'close', 'medium', 'It is used within the rating on its nameplate.'),
    SPECIFIED_FUSE,
    check(
      'm-supply',
      'detailed',
      'medium',
      'The supply stays within the voltage and fault current it is certified for.',
    ),
  ],
  o: [
    coreCheck('o-level', 'visual', 'high', 'The liquid stands between the marks.'),
    check('o-leaks', 'visual', 'medium', 'No liquid is leaking.'),
    check('o-angle', 'close', 'medium', 'It is mounted within its allowed tilt.'),
    check('o-seals', 'close', 'medium', 'Its seals are sound and its breather is clear.'),
    coreCheck('o-liquid', 'detailed', 'medium', 'A sample of the liquid is clean and passes its test.'),
    check('o-level-trip', 'detailed', 'high', 'The low-level protection works.'),
  ],
  q: [
    coreCheck('q-filler', 'visual', 'high', 'No filler is escaping.'),
    check('q-factory-seal', 'close', 'high', 'The factory seal is unbroken.'),
    SPECIFIED_FUSE,
    coreCheck('q-unopened', 'detailed', 'high', 'Neither the unit nor its records show that it was opened on site.'),
  ],
};
