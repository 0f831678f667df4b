import uuid from 'react-native-uuid';
import {ValidationError} from '../domain/errors';
import {validateTextLength} from '../domain/validation';
import {MAX_TEXT_LENGTH} from '../domain/vocabulary';
import {getClientInfo, trackEvent} from './analyticsActions';
import {runInBackground} from './background';
import {getNow} from './clock';
import {readDocument} from './loading';

/** Call it within a write task. */
async function loadDrafts(context) {
  if (context.getState().feedbackDrafts === null) {
    context.setState({feedbackDrafts: (await readDocument(context, 'feedback')) ?? []});
  }
  return context.getState().feedbackDrafts;
}

function updateDrafts(context, getNextDrafts) {
  return context.enqueueWrite(async () => {
    const storedDrafts = await loadDrafts(context);
    const feedbackDrafts = getNextDrafts(storedDrafts);
    // A response that arrives after Delete all data must not write a file.
    if (storedDrafts.length === 0 && feedbackDrafts.length === 0) {
      return;
    }
    await context.documents.commitDocuments({feedback: feedbackDrafts.length > 0 ? feedbackDrafts : null});
    context.setState({feedbackDrafts});
  });
}

function setDraftStatus(context, draftId, status) {
  return updateDrafts(context, (drafts) => drafts.map((draft) => (draft.id === draftId ? {...draft, status} : draft)));
}

function findQueuedDraft(context) {
  return context.enqueueWrite(async () => {
    const drafts = context.getState().status === 'ready' ? await loadDrafts(context) : [];
    return drafts.find((draft) => draft.status === 'queued');
  });
}

async function sendDrafts(context) {
  let draft = await findQueuedDraft(context);
  while (draft) {
    const status = await context.services.api.sendFeedback({text: draft.text, ...getClientInfo(context)});
    if (status === 'queued') {
      return;
    }
    await setDraftStatus(context, draft.id, status);
    if (status === 'sent') {
      trackEvent(context, 'feedback_sent');
    }
    draft = await findQueuedDraft(context);
  }
}

/** Sends queued drafts one at a time, oldest first, until one cannot be delivered. */
export function sendQueuedFeedback(context) {
  return runInBackground(
    context,
    context.enqueueFeedbackTask(() => sendDrafts(context)),
  );
}

/** Resolves once the draft is stored. Sending continues in the background. */
export async function submitFeedback(context, typedText) {
  const text = typedText.trim();
  if (text === '') {
    throw new ValidationError('feedback_blank', 'text is blank');
  }
  validateTextLength(text, MAX_TEXT_LENGTH);
  await updateDrafts(context, (drafts) => [...drafts, {id: uuid.v4(), text, createdAt: getNow(), status: 'queued'}]);
  sendQueuedFeedback(context);
}

export async function retryFeedback(context, draftId) {
  await setDraftStatus(context, draftId, 'queued');
  sendQueuedFeedback(context);
}

export function deleteFeedback(context, draftId) {
  return updateDrafts(context, (drafts) => drafts.filter((draft) => draft.id !== draftId));
}
