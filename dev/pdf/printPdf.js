const {chromium} = require('@playwright/test');
const {getChromiumLaunchOptions} = require('../chromiumLaunchOptions');

/** Prints `html` to a PDF buffer, with scripts and network access disabled. The document's `@page` rule applies. */
async function printPdf(html) {
  // The dev server owns the process signals.
  const browser = await chromium.launch({...getChromiumLaunchOptions(), handleSIGINT: false, handleSIGTERM: false});
  try {
    const page = await browser.newPage({javaScriptEnabled: false, offline: true});
    await page.route('**/*', (route) => route.abort());
    await page.setContent(html);
    return await page.pdf({preferCSSPageSize: true, printBackground: true});
  } finally {
    await browser.close();
  }
}

module.exports = {printPdf};
