import {DEFAULT_PROFILE} from '../../../../dev/samples/sampleBuilders';
import {buildChange, buildRating} from '../../../../test/builders';
import {buildDays} from '../../../domain/days';
import {groupPeriods} from '../../../domain/periods';
import {createLocalization} from '../../../i18n/localization';
import {buildReportModel} from '../../reportModel';
import {describeReport} from '../reportContent';
import {getSpanText} from '../spans';

const TODAY = '2026-12-31';
const LOCALIZATION = createLocalization('en', {getLocaleTags: () => ['en-GB'], uses24HourClock: () => true});
const ONE_CHANGE = [buildChange('2026-03-01')];

async function describeDiary({entries = ONE_CHANGE, dayRecords = [], treatments = [], profile}, modelChanges) {
  const days = buildDays({entries, dayRecords});
  const diary = {
    days,
    periods: groupPeriods(days, TODAY),
    treatments,
    profile: {...DEFAULT_PROFILE, ...profile},
    today: TODAY,
  };
  const model = await buildReportModel(diary, {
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
  it('should leave out sections without content', async () => {
    const {tables, sections} = await describeDiary({});

    expect([...tables, ...sections].map(({title}) => title)).toEqual([
      'Pattern beside FIGO reference limits',
      'Profile (self-reported)',
    ]);
  });

  it('should give each figure of a pictogram period in its row', async () => {
    const entries = [
      buildChange('2026-03-01', {time: '05:59', fillLevel: 5, clots: true}),
      buildChange('2026-03-03', {flooding: true}),
    ];

    const {columns, rows} = (await describeDiary({entries})).periodTable;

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

  it('should have no flag under 80 mL', async () => {
    expect((await describeDiary({})).flag).toBeNull();
  });

  it('should count the days at each rating', async () => {
    const entries = [buildRating('2026-03-01'), buildRating('2026-03-02'), buildRating('2026-03-03', {intensity: 4})];

    expect(findTable(await describeDiary({entries}), 'Days at each rating').rows).toEqual([
      ['1–3 Mar', '0', '2', '0', '1'],
    ]);
  });

  it('should list cup readings in a table of their own', async () => {
    const content = await describeDiary({dayRecords: [{date: '2026-03-01', cupFluidMl: [20, 15]}]});

    expect(findTable(content, 'Cup or disc readings').rows).toEqual([['1 Mar', '2', '35 mL']]);
  });

  it('should count symptoms outside periods in a column of their own', async () => {
    const content = await describeDiary({dayRecords: [{date: '2026-03-15', pain: 'severe'}]});

    expect(findTable(content, 'Effect on daily life (days)')).toMatchObject({
      columns: ['', '1 Mar', 'Other days'],
      rows: [['Severe pain', '0', '1']],
    });
  });

  it('should list spotting outside periods', async () => {
    const content = await describeDiary({dayRecords: [{date: '2026-03-15', bleedingStatus: 'spotting'}]});

    expect(getSectionText(content, 'Bleeding between periods')).toBe('Spotting: 15 Mar');
  });

  it('should note an interval over 90 days as a gap', async () => {
    const content = await describeDiary({entries: [...ONE_CHANGE, buildChange('2026-06-01')]});

    expect(content.tables[0].note).toBe('Gap of 92 days from 1 Mar to 1 Jun, not counted as a cycle.');
  });

  it('should state the means before and during a treatment with their counts', async () => {
    const entries = [buildChange('2026-03-01', {fillLevel: 5}), buildChange('2026-04-01')];
    const treatments = [{name: 'Ibuprofen', startDate: '2026-03-20', endDate: null}];

    expect(getSectionText(await describeDiary({entries, treatments}), 'Treatment')).toBe(
      'Ibuprofen since 20 Mar 2026. Mean before: 12 mL (1 period). During: 6 mL (1 period).',
    );
  });

  it('should say that other products are not counted', async () => {
    const {method} = await describeDiary({profile: {productTypes: ['pad', 'other']}});

    expect(method.text).toContain('other products, which pictogram totals do not count');
  });

  it('should call a provisional coefficient table provisional', async () => {
    const {method} = await describeDiary({}, {coefficients: {version: 'v1', isProvisional: true}});

    expect(method.text).toContain('Coefficient table: v1 (provisional');
  });

  it('should not call a validated coefficient table provisional', async () => {
    const content = await describeDiary({}, {coefficients: {version: 'v2', isProvisional: false}});

    expect(JSON.stringify(content)).not.toContain('provisional');
  });
});
