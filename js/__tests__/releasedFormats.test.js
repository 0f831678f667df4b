import {readFileSync} from 'node:fs';
import {screen} from '@testing-library/react-native';
import {openBackup} from '../../test/app/flows';
import {pressControls} from '../../test/app/interactions';
import {launchApp} from '../../test/app/launchApp';
import expected from '../../test/fixtures/backup-format-1/expected.json';

describe('a report saved in format 1', () => {
  let services;

  beforeEach(async () => {
    services = await launchApp();
    const text = readFileSync(require.resolve('../../test/fixtures/backup-format-1/backup.txt'), 'utf8');
    await openBackup(services, {text, recoveryCode: expected.recoveryCode});
    await pressControls('Restore');
    // The backup's settings select German. Its report was made in English.
    await pressControls('Berichte', '10. Dez. 2026 – 9. Jan. 2027');
  });

  it('should open in the preview', () => {
    // 5 + 15 + 30 + 45 mL, a clot, a leak and a day without an amount.
    expect(screen.getByText('≥98 mL ▲')).toBeOnTheScreen();
  });

  it('should print the stored HTML', async () => {
    await pressControls('PDF öffnen');

    const {html} = expected.documents.find((document) => document.name === 'report/report-1').content;
    expect(services.pdfRenderer.renderPdf).toHaveBeenCalledWith(expect.objectContaining({html}));
  });
});
