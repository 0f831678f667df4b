const STEP_1 = ['welcome.consent', 'welcome.start'];
const STEP_2 = [...STEP_1, 'setup.next'];
const STEP_3 = [...STEP_2, 'setup.next'];
const STEP_4 = [...STEP_3, 'setup.unknown', 'setup.next'];
export const SETUP_KEYS = [...STEP_4, 'setup.productTitles.pad', 'setup.next', 'setup.finish'];

export const ONBOARDING_SCENES = [
  {name: 'welcome'},
  {name: 'statement', keys: ['welcome.readStatement']},
  {name: 'setup-cycle', keys: STEP_1},
  {name: 'setup-period-unknown', keys: [...STEP_2, 'setup.unknown']},
  {name: 'setup-last-start', keys: STEP_3},
  {name: 'setup-products', keys: [...STEP_4, 'setup.productTitles.pad']},
  {name: 'setup-method', keys: [...STEP_4, 'setup.productTitles.pad', 'setup.next']},
  {name: 'setup-method-other', keys: [...STEP_4, 'setup.productTitles.other', 'setup.next']},
  {name: 'home-reminder-offer', keys: [...SETUP_KEYS, 'home.startPeriod']},
  {
    name: 'home-backup-offer',
    keys: [
      ...SETUP_KEYS,
      'logging.titles.pictogram',
      'fillLevels.3',
      'common.save',
      'home.endPeriod',
      'home.endPeriod',
    ],
  },
];
