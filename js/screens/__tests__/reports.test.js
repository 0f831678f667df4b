import {screen} from '@testing-library/react-native';
import {buildDiary, OPEN_PERIOD, TWO_PERIODS} from '../../../test/app/diaries';
import {launchWithLostMonth, openReportHtml} from '../../../test/app/flows';
import {getControl, pressControls, typeText} from '../../../test/app/interactions';
import {launchApp, restartApp, TODAY} from '../../../test/app/launchApp';

const REPORT_TITLE = '5 Nov – 5 Dec 2026';

async function launchReportForm(diary = TWO_PERIODS) {
  const services = await launchApp({diary});
  await pressControls('Reports', 'New report');
  return services;
}

async function launchPreview(diary) {
  const services = await launchReportForm(diary);
  await pressControls('Create report');
  return services;
}

describe('period total', () => {
  it('should be the same on Home, Calendar, Trends, the preview and the PDF', async () => {
    const services = await launchApp({diary: TWO_PERIODS});
    expect(screen.getByLabelText('Last period: at least 85 millilitres')).toBeOnTheScreen();

    await pressControls('Calendar', 'Previous month', 'Thursday 3 December, 48 millilitres', 'View period');
    expect(screen.getByLabelText('Total: at least 85 millilitres')).toBeOnTheScreen();

    await pressControls('Go back', 'Go back', 'Trends');
    expect(getControl('3–5 Dec 2026')).toHaveTextContent(/≥85 mL/);

    await pressControls('New report', 'Create report');
    expect(screen.getByLabelText(/^Highest estimated loss/)).toHaveTextContent(/≥85 mL/);
    expect(await openReportHtml(services)).toContain('≥85 mL');
  });
});

describe('New report', () => {
  const NOTED_DIARY = {...OPEN_PERIOD, dayRecords: [{date: TODAY, note: 'Private note'}]};

  it('should cover only the last period with that preset', async () => {
    await launchReportForm();

    await pressControls('Last period', 'Create report');

    expect(screen.getByText(/^3–5 Dec 2026 · self-recorded/)).toBeOnTheScreen();
  });

  it('should include spotting before the first period with "All periods"', async () => {
    await launchReportForm({...OPEN_PERIOD, dayRecords: [{date: '2027-01-02', bleedingStatus: 'spotting'}]});

    await pressControls('All periods', 'Create report');

    expect(screen.getByText('Spotting: 2 Jan')).toBeOnTheScreen();
  });

  it('should not take a period dated after today as the last period', async () => {
    await launchReportForm(buildDiary('2026-12-10', '2027-03-01'));

    await pressControls('Last period');

    expect(getControl('To, 10 Dec 2026')).toBeOnTheScreen();
  });

  it('should print markup in the name as text', async () => {
    const services = await launchReportForm();

    await typeText('Your name', '<b>Ana</b>');
    await pressControls('Create report');

    expect(await openReportHtml(services)).toContain('&lt;b&gt;Ana&lt;/b&gt;');
  });

  it('should leave day notes out of the appendix by default', async () => {
    const services = await launchReportForm(NOTED_DIARY);

    await pressControls('List every entry', 'Create report');

    const html = await openReportHtml(services);
    expect(html).toContain('Appendix: every entry');
    expect(html).not.toContain('Private note');
  });

  it('should print day notes when they are enabled', async () => {
    const services = await launchReportForm(NOTED_DIARY);

    await pressControls('Print my day notes', 'Create report');

    expect(await openReportHtml(services)).toContain('Private note');
  });
});

describe('report preview', () => {
  it('should store nothing when it is abandoned', async () => {
    const {files} = await launchReportForm();
    const storedFiles = new Map(files.contents);

    await pressControls('Create report', 'Go back', 'Go back');

    expect(screen.getByText('No reports yet')).toBeOnTheScreen();
    expect(files.contents).toEqual(storedFiles);
  });

  it('should keep a shared PDF for the mail app until the next start', async () => {
    const services = await launchPreview();
    const {deleteSharedFiles} = services.fileSharing;
    deleteSharedFiles.mockClear();

    await pressControls('Share by e-mail', 'Go back');
    expect(deleteSharedFiles).not.toHaveBeenCalled();

    await restartApp(services);
    expect(deleteSharedFiles).toHaveBeenCalled();
  });

  it('should go back to the filled form while unsaved', async () => {
    await launchReportForm();
    await typeText('Your name', 'Ana');

    await pressControls('Create report', 'Go back');

    expect(screen.getByLabelText('Your name')).toHaveDisplayValue('Ana');
  });

  it.each(['Save', 'Share by e-mail'])('should go back to the list with the report after %s', async (label) => {
    await launchReportForm();
    await typeText('Your name', 'Ana');

    await pressControls('Create report', label, 'Go back');

    expect(getControl(REPORT_TITLE)).toHaveAccessibleName(/Created 9 January 2027, 12 millilitres, at least 85/);
  });

  it('should use the share sheet without a mail account', async () => {
    const {mailComposer, fileSharing} = await launchPreview();
    mailComposer.composeMail.mockResolvedValue('unavailable');

    await pressControls('Share by e-mail');

    expect(fileSharing.shareFile).toHaveBeenCalledWith({
      path: '/cache/shared/Milli-report-2027-01-09.pdf',
      mimeType: 'application/pdf',
    });
  });
});

describe('saved report', () => {
  it('should not change when an entry is edited later', async () => {
    const services = await launchPreview(OPEN_PERIOD);
    const expectedHtml = await openReportHtml(services);
    await pressControls('Save');
    await restartApp(services);

    await pressControls('Calendar', 'Edit', 'Fully soaked', 'Save', 'Go back');
    await pressControls('Reports', '9 Jan 2027, Created 9 January 2027, 6 millilitres');

    expect(await openReportHtml(services)).toBe(expectedHtml);
  });

  it('should leave the list once its deletion is confirmed', async () => {
    await launchPreview();

    await pressControls('Save', 'Delete', 'Delete');

    expect(screen.getByText('No reports yet')).toBeOnTheScreen();
  });
});

describe('a report across a month that was lost to damage', () => {
  beforeEach(async () => {
    await launchWithLostMonth();
    await pressControls('Reports', 'New report', 'Create report');
  });

  it('should name the month', () => {
    expect(screen.getByText(/^The records of December 2026 were lost/)).toBeOnTheScreen();
  });

  it('should give an adjacent total as a lower bound', () => {
    expect(screen.getByLabelText('Highest estimated loss: ≥6 mL')).toBeOnTheScreen();
  });

  it('should not count the interval across it as a cycle', () => {
    expect(screen.queryByText('Cycle length')).toBeNull();
  });
});

describe('a lost month with a new entry', () => {
  it('should still be named in a report after a restart', async () => {
    const services = await launchWithLostMonth();
    await pressControls('Calendar', 'Previous month', 'Tuesday 15 December', 'Add to this day', 'Half', 'Save');
    await restartApp(services);

    await pressControls('Reports', 'New report', 'Create report');

    expect(screen.getByText('15 Dec 2026')).toBeOnTheScreen();
    expect(screen.getByText(/^The records of December 2026 were lost/)).toBeOnTheScreen();
  });
});
