import {printPdf} from '../../dev/pdf/printPdf';
import {SAMPLES} from '../../dev/samples/samples';
import {getLocalDate} from '../../js/domain/dates';
import {getPresetRange} from '../../js/domain/reportRange';
import {createLocalization} from '../../js/i18n/localization';
import {renderReportHtml} from '../../js/report/html/renderReportHtml';
import {buildReportModel} from '../../js/report/reportModel';
import {buildDiaryState} from '../builders';
import {NOW} from './createDriver';

const DEVICE = {getLocaleTags: () => ['en-GB'], uses24HourClock: () => true};

/** Prints the report of a sample diary, by default of all of it. `sampleChanges` replace parts of the sample. */
export async function printSampleReport(sampleId, {language = 'en', sampleChanges, ...reportOptions} = {}) {
  const today = getLocalDate(NOW);
  const sample = {...SAMPLES.find(({id}) => id === sampleId).buildSample(today), ...sampleChanges};
  const diary = buildDiaryState(today, sample);
  const model = buildReportModel(diary, {range: getPresetRange(diary, Infinity), createdAt: NOW, ...reportOptions});
  return printPdf(await renderReportHtml(model, createLocalization(language, DEVICE)));
}
