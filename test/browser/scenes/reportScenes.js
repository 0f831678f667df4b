const TRENDS = 'trends.title';
const REPORTS = 'reports.title';
const PREVIEW = [REPORTS, 'reports.new', 'newReport.create'];

export const REPORT_SCENES = [
  {name: 'trends', sampleId: 'treatment', keys: [TRENDS]},
  {name: 'trends-empty', sampleId: 'empty', keys: [TRENDS]},
  {name: 'trends-single', sampleId: 'single', keys: [TRENDS]},
  {name: 'trends-crowded', sampleId: 'crowded', keys: [TRENDS, 'trends.all']},
  {name: 'treatment', sampleId: 'treatment', keys: [TRENDS, 'common.edit']},
  {name: 'dialog-delete-treatment', sampleId: 'treatment', keys: [TRENDS, 'common.edit', 'treatment.delete']},
  {name: 'reports', sampleId: 'treatment', keys: [REPORTS]},
  {name: 'reports-empty', sampleId: 'empty', keys: [REPORTS]},
  {name: 'reports-crowded', sampleId: 'crowded', keys: [REPORTS]},
  {name: 'new-report', sampleId: 'treatment', keys: [REPORTS, 'reports.new']},
  {name: 'new-report-no-data', sampleId: 'empty', keys: PREVIEW},
  {name: 'report-preview', sampleId: 'treatment', keys: PREVIEW},
  {name: 'report-preview-saved', sampleId: 'irregular', keys: [...PREVIEW, 'common.save']},
  {name: 'dialog-delete-report', sampleId: 'cup', keys: [...PREVIEW, 'common.save', 'common.delete']},
];
