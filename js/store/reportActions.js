// A report is `{id, model, html, language}`. It is stored only by Save or Share.

import uuid from 'react-native-uuid';
import {getLocalDate} from '../domain/dates';
import {StorageError} from '../domain/errors';
import {renderReportHtml} from '../report/html/renderReportHtml';
import {buildReportModel, summarizeReport} from '../report/reportModel';
import {trackEvent} from './analyticsActions';
import {getNow} from './clock';
import {readDocument} from './loading';

const PDF_MIME_TYPE = 'application/pdf';

function getReportDocumentName(reportId) {
  return `report/${reportId}`;
}

async function readReportList(context) {
  return (await readDocument(context, 'reports')) ?? [];
}

function renderPdf({services, getState}, report) {
  const fileName = getState().localization.t('share.fileName', {date: getLocalDate(report.model.createdAt)});
  return services.pdfRenderer.renderPdf({html: report.html, fileName});
}

/** Makes a report and holds it in memory as the draft. `options` are those of `buildReportModel`. */
export async function createReport(context, options) {
  const state = context.getState();
  if (!state.isHistoryLoaded) {
    throw new Error('isHistoryLoaded is false, so the report would omit the unloaded months');
  }
  const model = buildReportModel(state, {...options, createdAt: getNow()});
  const html = await renderReportHtml(model, state.localization);
  const draftReport = {id: uuid.v4(), model, html, language: state.localization.language};
  context.setState({draftReport});
  trackEvent(context, 'report_created');
  return draftReport;
}

export function saveReport(context, {id, ...content}) {
  return context.enqueueWrite(async () => {
    const storedReports = await readReportList(context);
    if (storedReports.some((summary) => summary.id === id)) {
      return;
    }
    const reports = [{id, ...summarizeReport(content.model)}, ...storedReports];
    await context.documents.commitDocuments({reports, [getReportDocumentName(id)]: content});
    context.setState({reports});
  });
}

export async function readReport(context, reportId) {
  const {draftReport} = context.getState();
  if (draftReport?.id === reportId) {
    return draftReport;
  }
  const content = await readDocument(context, getReportDocumentName(reportId));
  if (!content) {
    throw new StorageError('report_damaged', `report ${reportId} has no readable document`);
  }
  return {id: reportId, ...content};
}

export function deleteReport(context, reportId) {
  return context.enqueueWrite(async () => {
    const reports = (await readReportList(context)).filter((summary) => summary.id !== reportId);
    await context.documents.commitDocuments({reports, [getReportDocumentName(reportId)]: null});
    context.setState({reports});
  });
}

export async function openReportPdf(context, report) {
  await context.services.pdfViewer.openPdf(await renderPdf(context, report));
}

/** Saves `report` and opens the mail composer with its PDF, or the share sheet if there is no mail account. */
export async function shareReport(context, report) {
  const {mailComposer, fileSharing} = context.services;
  const {t} = context.getState().localization;
  await saveReport(context, report);
  const path = await renderPdf(context, report);
  const message = {subject: t('share.subject'), body: t('share.body'), recipients: [], attachmentPath: path};
  if ((await mailComposer.composeMail(message)) === 'unavailable') {
    await fileSharing.shareFile({path, mimeType: PDF_MIME_TYPE});
  }
}

export function discardDraftReport({setState}) {
  setState({draftReport: null});
}
