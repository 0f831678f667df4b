import {moveFile} from '@dr.pogodin/react-native-fs';
import pLimit from 'p-limit';
import {generatePDF} from 'react-native-html-to-pdf';

import {createUniquePath, SHARED_DIRECTORY} from './cacheFiles';
import {deletePath} from './fileSystem';
import {wrapErrors} from './wrapErrors';

// Longer than Android's own timeout of 30 s, so that its converter is idle when the next call starts.
const RENDER_TIMEOUT_MS = 35_000;

// A4 in points. iOS takes the margin from `padding`, and Android from the document's @page rule.
const PAGE_OPTIONS = {width: 595, height: 842, padding: 36, bgColor: '#FFFFFF', shouldPrintBackgrounds: true};

/** On iOS the library's promise never settles if the document fails to load. */
function generatePdfWithTimeout(html) {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`generatePDF exceeded ${RENDER_TIMEOUT_MS} ms`)),
      RENDER_TIMEOUT_MS,
    );
    // Without `fileName` the library picks a unique name. Android would write a given one to the system log.
    generatePDF({html, ...PAGE_OPTIONS})
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

/** Returns the path of `<fileName>.pdf` below the shared directory. */
async function renderPdf({html, fileName}) {
  const {filePath: temporaryPath} = await generatePdfWithTimeout(html);
  try {
    const path = await createUniquePath(SHARED_DIRECTORY, `${fileName}.pdf`);
    await moveFile(temporaryPath, path);
    return path;
  } finally {
    await deletePath(temporaryPath);
  }
}

export function createPdfRenderer() {
  // The library has one web view: a concurrent call replaces the first on iOS, and is rejected on Android.
  const runSerially = pLimit(1);
  return {renderPdf: wrapErrors('pdf_failed', (options) => runSerially(renderPdf, options))};
}
