import { check, coreCheck, type Check } from './check.types';

export const COMMON_CHECKS: Check[] = [
  coreCheck('suits-zone', 'visual', 'high', 'The protection level on the nameplate is good enough for this zone.'),
  check('circuit-label', 'visual', 'low', 'A label says which circuit feeds it.'),
  coreCheck('case-sound', 'visual', 'high', 'The case, and any window or lens, has no crack, hole or missing piece.'),
  coreCheck(
    'no-alteration',
    'visual',
    'high',
    'Nothing on the outside has been drilled, added or changed without approval.',
  ),
  coreCheck(
    'entries-look',
    'visual',
    'high',
    'Every bolt, gland and blanking plug is in place and looks the right kind.',
  ),
  check('cable-sound', 'visual', 'medium', 'The cable shows no cuts, crushing or heat damage.'),
  check('duct-seals', 'visual', 'medium', 'Ducts, trunking and conduit are sealed where they leave the area.'),
  check('bond-look', 'visual', 'medium', 'The earth bond is connected and looks sound.'),
  check('corrosion', 'visual', 'medium', 'Rust, weather and vibration have not weakened it or its mounting.'),
  check('dirt', 'visual', 'low', 'It is free of built-up dirt.'),

  check('group-and-class', 'close', 'high', 'Its group and temperature class meet what the area asks for.'),
  coreCheck('entries-tight', 'close', 'high', 'Tried by hand, every bolt, gland and blanking plug is tight.'),
  check('breathers', 'close', 'medium', 'Breathers and drains are clear and undamaged.'),

  check('label-correct', 'detailed', 'medium', 'Isolating the circuit on the label really makes it dead.'),
  coreCheck('no-inner-alteration', 'detailed', 'high', 'Nothing inside has been added or changed without approval.'),
  coreCheck('terminals', 'detailed', 'medium', 'The terminals are secure and show no sign of overheating.'),
  check('spare-cores', 'detailed', 'medium', 'Spare cores are terminated or earthed, and none hangs loose.'),
  check('cable-type', 'detailed', 'medium', 'The cable is the kind that the design calls for.'),
  coreCheck(
    'bond-tight',
    'detailed',
    'medium',
    'Tried by hand, earth connections are tight, on a wire of the right size.',
  ),
  check('loop-impedance', 'detailed', 'medium', 'The measured earth loop impedance is within the site’s limit.', 'Ω'),
  check('insulation', 'detailed', 'medium', 'The measured insulation resistance is within the site’s limit.', 'MΩ'),
  check('trip-settings', 'detailed', 'medium', 'Fuses and trips that protect it are rated and set as designed.'),
  check('lamp', 'detailed', 'medium', 'Any lamp is of the type and wattage on the nameplate.'),
];

export const SPECIAL_CONDITIONS_CHECK = coreCheck(
  'special-conditions',
  'visual',
  'high',
  'The special conditions in its certificate (the number ends in X) are met.',
);
