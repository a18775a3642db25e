export const tutorial = {
  offer: {
    title: 'Take a short tour?',
    message: 'It takes a minute, and shows how the app decides what to inspect. You can replay it from Settings.',
    start: 'Start the tutorial',
    decline: 'Not now',
  },
  position: 'Step {{step}} of {{total}}',
  skip: 'Skip',
  next: 'Next',
  finish: 'Finish',
  steps: {
    counts: {
      title: 'See what is due',
      message:
        'These count overdue equipment, what falls due in the next 30 days, and open faults. Each opens its list.',
    },
    scan: {
      title: 'Scan the tag',
      message:
        'Hold the phone to an item’s RFID tag to open its record, with no signal needed. A new tag can be assigned on the spot.',
    },
    search: {
      title: 'Or search for it',
      message: 'Search by tag number, and filter by zone, protection concept, lot or due status.',
    },
    schedule: {
      title: 'Risk sets the date',
      message:
        'Likelihood and consequence set the interval, and the zone and environment can shorten it. Each item shows why it is due, and at which grade.',
    },
    inspect: {
      title: 'Inspect',
      message:
        'Mark each check Pass, Fail or N/A, with a note or photo. Submitting raises a fault for each Fail and sets the next date.',
    },
    Lots: {
      title: 'Sample with lots',
      message:
        'Group like equipment and inspect a sample of it, for up to 80% fewer inspections. One failure makes the whole lot due. Suggest lots finds the groups for you.',
    },
    Faults: {
      title: 'Close the faults',
      message: 'A fault stays open until its repair is recorded. A high-severity one keeps its equipment due today.',
    },
    dashboard: {
      title: 'Compliance at a glance',
      message:
        'The dashboard shows the share in date, the worst areas and a year’s trend. Each figure opens its list, and each month opens the register as it stood then.',
    },
    plan: {
      title: 'Plan the year',
      message:
        'The plan runs the rules forward for three years, and sets each month’s hours against your crew’s. The backlog is shown apart.',
    },
    packs: {
      title: 'Hand out the work',
      message:
        'A work pack gives items to one inspector, who finds it under My work. Where an inspection must wait, defer it with its precautions: the item stays overdue.',
    },
    Settings: {
      title: 'Choose how you work',
      message:
        'App Reset erases this device’s data and lets you choose a mode: Evaluation, Single Device or Synchronised.',
    },
  },
} as const;
