export const navigation = {
  menu: 'Main menu',
  documentTitle: '{{title}} · Ex Inspection',
  Home: 'Home',
  Equipment: 'Equipment',
  Lots: 'Lots',
  Faults: 'Faults',
  Settings: 'Settings',
  Scan: 'Scan Tag',
  Reports: 'Reports',
  Import: 'Import',
  notFound: {
    title: 'Page not found',
    heading: 'There is nothing at this address',
    message: 'The link may be mistyped or out of date.',
    home: 'Go to Home',
  },
} as const;
