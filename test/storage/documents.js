// Valid document contents for the storage and backup tests.

export const RECOVERY_CODE = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
export const CREATED_AT = '2027-01-09T18:30:00+01:00';

export const PROFILE = {
  id: 'profile-1',
  cycleLengthDays: 28,
  periodLengthDays: 6,
  lastPeriodStart: '2026-12-10',
  productTypes: ['pad', 'tampon', 'other'],
  method: 'pictogram',
  consentAcceptedAt: '2026-12-10T08:00:00+01:00',
  analyticsOptIn: false,
  createdAt: '2026-12-10T08:02:00+01:00',
};

export const SETTINGS = {
  isReminderEnabled: true,
  reminderTime: '20:00',
  isExpectedStartReminderEnabled: false,
  language: 'de',
};

export const TREATMENTS = [{id: 'treatment-1', name: 'Tranexamic acid', startDate: '2027-01-05', endDate: null}];

/** The content of `month/<month>`, with one product change that has `entryOverrides`. */
export function buildMonth(month, entryOverrides) {
  const entry = {
    id: `entry-${month}`,
    method: 'pictogram',
    date: `${month}-09`,
    changedAt: `${month}-09T06:40:00+01:00`,
    productType: 'pad',
    size: 'pad_night',
    fillLevel: 3,
    clots: true,
    flooding: false,
    ...entryOverrides,
  };
  return {entries: [entry], dayRecords: [{date: `${month}-09`, pain: 'severe', note: 'Krämpfe 🩸'}]};
}

export function buildSavedReport(html = '<p>85 mL</p>') {
  return {model: {totalMl: 85}, html, language: 'en'};
}

/** Spans several segments, with 1- to 4-byte characters at their boundaries. */
export function buildLargeReport() {
  return buildSavedReport('aä€🩸'.repeat(35_000));
}

export function buildDocumentList(contentByName) {
  return Object.entries(contentByName).map(([name, content]) => ({name, content}));
}
