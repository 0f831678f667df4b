import uuid from 'react-native-uuid';
import {validateTreatment} from '../domain/treatments';
import {getToday} from './clock';
import {readDocument} from './loading';

/** Replaces the treatment with `treatmentId` by the zero or one `replacements`. */
function replaceTreatment(context, treatmentId, replacements) {
  return context.enqueueWrite(async () => {
    const storedTreatments = (await readDocument(context, 'treatments')) ?? [];
    const treatments = [...storedTreatments.filter((treatment) => treatment.id !== treatmentId), ...replacements];
    treatments.sort((first, second) => Date.parse(first.startDate) - Date.parse(second.startDate));
    await context.documents.commitDocuments({treatments});
    context.setState({treatments});
  });
}

export async function saveTreatment(context, {id = uuid.v4(), name, startDate, endDate}) {
  const treatment = {id, name: name.trim(), startDate, endDate};
  validateTreatment(treatment, getToday());
  await replaceTreatment(context, id, [treatment]);
}

export function deleteTreatment(context, treatmentId) {
  return replaceTreatment(context, treatmentId, []);
}
