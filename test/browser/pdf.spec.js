import {expect, test} from '@playwright/test';
import {buildChanges, buildRatings, buildRecords} from '../../dev/samples/sampleBuilders';
import {printSampleReport} from './printSampleReport';
import {readPdf} from './readPdf';

const MARGIN_POINTS = 36;
const THREE_PERIODS = {rangeStart: '2026-10-14', rangeEnd: '2026-12-15'};
const LONG_NOTE = 'I have to get up at night to change, and I am exhausted afterwards. '.repeat(15).slice(0, 1000);
const ALL_SYMPTOMS = {isVeryTired: true, isDizzy: true, hasMissedPlans: true};

const OPTIONS_BY_FIELD = {
  'the name': (text) => ({name: text.slice(0, 100)}),
  'the note': (text) => ({note: text}),
  'a day note': (text) => ({hasDayNotes: true, sampleChanges: {dayRecords: [{date: '2026-10-15', note: text}]}}),
  'a treatment name': (text) => ({
    sampleChanges: {treatments: [{name: text.slice(0, 100), startDate: '2026-12-10', endDate: null}]},
  }),
};

async function readSampleReport(sampleId, options) {
  return readPdf(await printSampleReport(sampleId, options));
}

function joinText(pages) {
  return pages.map((page) => page.text).join(' ');
}

test('should print on A4', async () => {
  const [{width, height}] = await readSampleReport('single');

  expect([Math.round(width), Math.round(height)]).toEqual([595, 842]);
});

for (const language of ['en', 'de']) {
  for (const sampleId of ['treatment', 'irregular', 'cup']) {
    test(`should fit the last three periods of the ${sampleId} sample on one page in ${language}`, async () => {
      expect(await readSampleReport(sampleId, {language})).toHaveLength(1);
    });
  }

  for (const noteLength of [0, 200, 400, 600, 800, 1000]) {
    test(`should fit three periods and a note of ${noteLength} characters on one page in ${language}`, async () => {
      const note = LONG_NOTE.slice(0, noteLength);

      expect(await readSampleReport('treatment', {language, range: THREE_PERIODS, note})).toHaveLength(1);
    });
  }

  test(`should fit three long periods with every section on one page in ${language}`, async () => {
    const sampleChanges = {
      profile: {productTypes: ['pad', 'other']},
      entries: [
        ...buildChanges('2026-10-01', Array(19).fill('543').join(' ')),
        ...buildRatings('2026-11-05', '2344-3322211'),
        ...buildChanges('2026-12-10', Array(10).fill('43').join(' ')),
      ],
      dayRecords: buildRecords('2026-10-01', {
        0: {...ALL_SYMPTOMS, pain: 'severe', cupFluidMl: [20]},
        1: {pain: 'moderate'},
        2: {pain: 'mild'},
        26: {bleedingStatus: 'spotting'},
      }),
    };

    expect(await readSampleReport('treatment', {language, sampleChanges, note: LONG_NOTE})).toHaveLength(1);
  });
}

test('should keep the chart of a 19-day period whole on one page', async () => {
  const dayNumbers = Array.from({length: 19}, (_, index) => `\\S+ ${index + 1}`).join(' ');

  const pages = await readSampleReport('crowded');

  expect(pages.filter((page) => new RegExp(`\\(ongoing\\) ${dayNumbers}`).test(page.text))).toHaveLength(1);
});

test('should repeat the table header on every page of the appendix', async () => {
  const pages = await readSampleReport('crowded', {hasAppendix: true});

  const appendixPages = pages.slice(pages.findIndex((page) => page.text.includes('Appendix')));
  expect(appendixPages.length).toBeGreaterThan(1);
  expect(appendixPages.filter((page) => !page.text.includes('Date Entry Details Estimate'))).toEqual([]);
});

for (const [field, getOptions] of Object.entries(OPTIONS_BY_FIELD)) {
  test(`should print markup, quotes and emoji in ${field} as text`, async () => {
    const text = '</p><b>"x"</b>&amp;\'y\'🙂<script>z</script>';

    const pages = await readSampleReport('treatment', getOptions(text));

    expect(joinText(pages).replaceAll(' ', '')).toContain(text);
  });

  test(`should wrap a word of the maximum length in ${field} inside the margins`, async () => {
    const options = getOptions('Z'.repeat(1000));

    const pages = await readSampleReport('treatment', options);

    expect(joinText(pages).match(/Z/g)).toHaveLength(JSON.stringify(options).match(/Z/g).length);
    expect(pages.filter((page) => page.textRight > page.width - MARGIN_POINTS + 1)).toEqual([]);
  });
}
