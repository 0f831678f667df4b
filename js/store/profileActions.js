import uuid from 'react-native-uuid';
import {getAvailableMethod} from '../domain/methods';
import {validatePastDate} from '../domain/validation';
import {getNow, getToday} from './clock';
import {syncReminders} from './reminderActions';

export function updateProfile(context, changes) {
  return context.enqueueWrite(async () => {
    if (changes.lastPeriodStart) {
      validatePastDate(changes.lastPeriodStart, getToday());
    }
    const profile = {...context.getState().profile, ...changes};
    profile.method = getAvailableMethod(profile);
    await context.documents.commitDocuments({profile});
    context.setState({profile});
    syncReminders(context);
  });
}

/** `answers` holds the five Setup answers and `consentAcceptedAt`. */
export function completeSetup(context, answers) {
  return updateProfile(context, {...answers, id: uuid.v4(), analyticsOptIn: false, createdAt: getNow()});
}
