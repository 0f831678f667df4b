import {getMonth} from '../../js/domain/dates';
import {buildDays, flattenDays, sliceMonth} from '../../js/domain/days';
import {createDocumentStore} from '../../js/storage/documentStore';
import {getNow} from '../../js/store/clock';
import {getMonthDocumentName} from '../../js/store/loading';
import {assignIds, DEFAULT_PROFILE} from './sampleBuilders';

/** Replaces the stored diary through the real encrypted storage. Unlike the app's actions it accepts any dates. */
export async function seedDiary(services, {profile, entries = [], dayRecords = [], treatments = []}) {
  const days = buildDays({entries: assignIds(entries, 'entry'), dayRecords});
  const contentByName = {
    profile: {...DEFAULT_PROFILE, consentAcceptedAt: getNow(), createdAt: getNow(), ...profile},
    treatments: assignIds(treatments, 'treatment'),
  };
  for (const month of new Set(days.map((day) => getMonth(day.date)))) {
    contentByName[getMonthDocumentName(month)] = flattenDays(sliceMonth(days, month));
  }
  const documents = createDocumentStore(services);
  await documents.deleteAllDocuments();
  await documents.openDocuments();
  await documents.commitDocuments(contentByName);
}
