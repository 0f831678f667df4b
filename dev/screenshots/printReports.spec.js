// Writes build/screenshots/reports/<name>-<language>.pdf.

import {mkdir, writeFile} from 'node:fs/promises';
import {test} from '@playwright/test';
import {printSampleReport} from '../../test/browser/printSampleReport';

const OUTPUT_DIRECTORY = 'build/screenshots/reports';

const REPORTS = {
  treatment: {
    sampleId: 'treatment',
    range: {rangeStart: '2026-10-14', rangeEnd: '2026-12-15'},
    note: 'Changing wakes me most nights, and I stay tired long after. Should my iron be tested?',
  },
  ongoing: {sampleId: 'treatment', hasDayNotes: true, hasAppendix: true},
  irregular: {sampleId: 'irregular'},
  cup: {sampleId: 'cup'},
  crowded: {sampleId: 'crowded'},
};

for (const [name, {sampleId, ...options}] of Object.entries(REPORTS)) {
  for (const language of ['en', 'de']) {
    test(`report ${name}-${language}`, async () => {
      await mkdir(OUTPUT_DIRECTORY, {recursive: true});
      await writeFile(
        `${OUTPUT_DIRECTORY}/${name}-${language}.pdf`,
        await printSampleReport(sampleId, {language, ...options}),
      );
    });
  }
}
