import {getToday} from '../../js/store/clock';
import {createAppStore} from '../../js/store/createAppStore';
import {SAMPLES} from './samples';
import {seedDiary} from './seedDiary';

export {SAMPLES};

const PERIODS_PER_REPORT = 3;

async function saveReports({store, actions}, reportCount) {
  const periods = store.getState().periods.filter((period) => period.state === 'closed');
  for (let remainingCount = reportCount - 1; remainingCount >= 0; remainingCount--) {
    const reportedPeriods = periods
      .slice(0, periods.length - (remainingCount % periods.length))
      .slice(-PERIODS_PER_REPORT);
    const range = {rangeStart: reportedPeriods[0].startDate, rangeEnd: reportedPeriods.at(-1).endDate};
    await actions.saveReport(await actions.createReport({range}));
  }
}

/** Replaces the stored data with one of SAMPLES. */
export async function loadSample(sampleId, services) {
  const sample = SAMPLES.find(({id}) => id === sampleId);
  if (!sample) {
    throw new Error(`sampleId "${sampleId}" is not one of ${SAMPLES.map(({id}) => id).join(', ')}`);
  }
  const {reportCount = 0, ...diary} = sample.buildSample(getToday());
  await seedDiary(services, diary);
  const app = createAppStore(services);
  await app.actions.updateSettings({isReminderOfferAnswered: true, isBackupOfferAnswered: true});
  await app.actions.startApp();
  await saveReports(app, reportCount);
}
