export const suitability = {
  badge: { unsuitable: 'Unsuitable', unknown: 'Suitability unknown' },
  markingHint: 'As on the nameplate, such as II 2 G Ex db IIC T4 Gb. It fills in the fields below.',
  markingUnread: 'No protection concept could be read from this. Choose the fields below yourself.',
  title: { suitable: 'Suitable for its area', unsuitable: 'Unsuitable for its area', unknown: 'Suitability unknown' },
  meets: 'EPL {{epl}} serves Zone {{zone}}, and the item meets any group and temperature class that the area states.',
  inferred: 'The EPL is inferred: the marking prints none.',
  noArea: 'Its area has not reached this device yet.',
  otherAtmosphere: {
    G: 'EPL {{epl}} is for dust, and Zone {{zone}} is a gas zone.',
    D: 'EPL {{epl}} is for gas, and Zone {{zone}} is a dust zone.',
  },
  weakEpl: 'Zone {{zone}} needs at least EPL {{needed}}, and this is {{epl}}.',
  weakGroup: 'Group {{group}} does not cover the area’s {{needed}}.',
  tooHot: '{{tempClass}} runs hotter than the area’s {{needed}} allows.',
  component: 'Its certificate ends in U, so it is certified only as a component.',
  noGroup: 'The area needs group {{needed}}, and the item’s group is not recorded.',
  noTempClass: 'The area needs {{needed}}, and the item’s temperature class is not recorded.',
} as const;
