import {buildChange, buildDiaryState, buildRating} from '../../../../test/builders';
import {createLocalization} from '../../../i18n/localization';
import {buildReportModel} from '../../reportModel';
import {describeReport} from '../reportContent';
import {getSpanText} from '../spans';

const TODAY = '2026-12-31';
const LOCALIZATION = createLocalization('en', {getLocaleTags: () => ['en-GB'], uses24HourClock: () => true});
const ONE_CHANGE = [buildChange('2026-03-01')];

function describeDiary(content, modelChanges) {
  const diary = buildDiaryState(TODAY, {entries: ONE_CHANGE, ...content});
  const model = buildReportModel(diary, {
    range: {rangeStart: '2026-01-01', rangeEnd: TODAY},
    createdAt: `${TODAY}T12:00:00+01:00`,
  });
  return describeReport({...model, ...modelChanges}, LOCALIZATION);
}

function findTable(content, title) {
  return content.tables.find((table) => table.title === title);
}

function getSectionText(content, title) {
  const {paragraphs} = content.sections.find((section) => section.title === title);
  return paragraphs.flat().map(getSpanText).join('');
}

describe('describeReport', () => {
  it('should leave out sections without content', () => {
    const {tables, sections} = describeDiary({});

    expect([...tables, ...sections].map(({title}) => title)).toEqual([
      'Pattern beside FIGO reference limits',
      'Profile (self-reported)',
    ]);
  });

  it('should give each figure of a pictogram period in its row', () => {
    const entries = [
      buildChange('2026-03-01', {time: '05:59', fillLevel: 5, clots: true}),
      buildChange('2026-03-03', {flooding: true}),
    ];

    const {columns, rows} = describeDiary({entries}).periodTable;

    expect(Object.fromEntries(columns.map((column, index) => [column, getSpanText(rows[0][index])]))).toEqual({
      Dates: '1–3 Mar',
      Total: '≥21 mL',
      PBAC: '≥30',
      'Days of bleeding': '3',
      'Days logged': '2 of 3',
      'Peak day': '13 mL',
      Products: '2',
      Clots: '1',
      Leaks: '1',
      'Night changes': '1',
      Method: 'Pictogram',
    });
  });

  it('should have no flag under 80 mL', () => {
    expect(describeDiary({}).flag).toBeNull();
  });

  it('should say that a total under 80 mL does not rule out heavy bleeding', () => {
    expect(describeDiary({}).periodTable.note).toBe('A total under 80 mL does not rule out heavy menstrual bleeding.');
  });

  it('should name flagged bleeding between periods as such', () => {
    const entries = Array(7).fill(buildChange('2026-03-01', {fillLevel: 5}));

    const {flag} = describeDiary({entries, dayRecords: [{date: '2026-03-01', isIntermenstrual: true}]});

    expect(flag.text).toMatch(/^Bleeding between periods starting 1 Mar\./);
  });

  it('should not list spotting during the open period as bleeding between periods', () => {
    const diary = {entries: [buildChange('2026-12-30')], dayRecords: [{date: TODAY, bleedingStatus: 'spotting'}]};

    expect(describeDiary(diary).tables[0].rows).toContainEqual(['Between periods', 'none logged', 'none']);
  });

  it('should count the days at each rating', () => {
    const entries = [buildRating('2026-03-01'), buildRating('2026-03-02'), buildRating('2026-03-03', {intensity: 4})];

    expect(findTable(describeDiary({entries}), 'Days at each rating').rows).toEqual([['1–3 Mar', '0', '2', '0', '1']]);
  });

  it('should list cup readings in a table of their own', () => {
    const content = describeDiary({dayRecords: [{date: '2026-03-01', cupFluidMl: [20, 15]}]});

    expect(findTable(content, 'Cup or disc readings').rows).toEqual([['1 Mar', '2', '35 mL']]);
  });

  it('should count symptoms outside periods in a column of their own', () => {
    const content = describeDiary({dayRecords: [{date: '2026-03-15', pain: 'severe'}]});

    expect(findTable(content, 'Effect on daily life (days)')).toMatchObject({
      columns: ['', '1 Mar', 'Other days'],
      rows: [['Severe pain', '0', '1']],
    });
  });

  it('should list spotting outside periods', () => {
    const content = describeDiary({dayRecords: [{date: '2026-03-15', bleedingStatus: 'spotting'}]});

    expect(getSectionText(content, 'Bleeding between periods')).toBe('Spotting: 15 Mar');
  });

  it('should note an interval over 90 days as a gap', () => {
    const content = describeDiary({entries: [...ONE_CHANGE, buildChange('2026-06-01')]});

    expect(content.tables[0].note).toBe('Gap of 92 days from 1 Mar to 1 Jun, not counted as a cycle.');
  });

  it('should state the means before and during a treatment with their counts', () => {
    const entries = [buildChange('2026-03-01', {fillLevel: 5}), buildChange('2026-04-01')];
    const treatments = [{name: 'Ibuprofen', startDate: '2026-03-20', endDate: null}];

    expect(getSectionText(describeDiary({entries, treatments}), 'Treatment')).toBe(
      'Ibuprofen since 20 Mar 2026. Mean before: 12 mL (1 period). During: 6 mL (1 period).',
    );
  });

  it('should say that other products are not counted', () => {
    const {method} = describeDiary({profile: {productTypes: ['pad', 'other']}});

    expect(method.text).toContain('other products, which pictogram totals do not count');
  });

  it('should call a provisional coefficient table provisional', () => {
    const {method} = describeDiary({}, {coefficients: {version: 'v1', isProvisional: true}});

    expect(method.text).toContain('Coefficient table: v1 (provisional');
  });

  it('should not call a validated coefficient table provisional', () => {
    const content = describeDiary({}, {coefficients: {version: 'v2', isProvisional: false}});

    expect(JSON.stringify(content)).not.toContain('provisional');
  });
});
