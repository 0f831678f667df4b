const {text} = require('node:stream/consumers');
const {printPdf} = require('./printPdf');

const LOOPBACK_HOST_PATTERN = /^(127\.0\.0\.1|localhost):\d+$/;

function isPreviewRequest({headers, socket}) {
  return (
    socket.remoteAddress === '127.0.0.1' &&
    LOOPBACK_HOST_PATTERN.test(headers.host) &&
    headers.origin === `http://${headers.host}`
  );
}

/** Dev-server middleware: responds to a POST of an HTML document with its PDF. */
async function handlePdfRequest(request, response) {
  if (request.method !== 'POST' || !isPreviewRequest(request)) {
    response.status(403).type('text').send('Expected a same-origin POST request on the loopback interface');
    return;
  }
  try {
    const pdf = await printPdf(await text(request));
    response.type('pdf').send(pdf);
  } catch (error) {
    console.error('printPdf failed:', error);
    response.status(500).type('text').send(error.message);
  }
}

module.exports = {handlePdfRequest};
