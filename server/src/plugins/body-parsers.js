import { errorCodes } from 'fastify';

/** Accepts JSON, and an empty body of any type: many clients set Content-Type on every request. */
export function registerBodyParsers(app) {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  addParser(app, 'application/json', parseJson);
  addParser(app, '*', (request, body, done) =>
    done(new errorCodes.FST_ERR_CTP_INVALID_MEDIA_TYPE()),
  );
}

function addParser(app, contentType, parseBody) {
  app.addContentTypeParser(
    contentType,
    { parseAs: 'string' },
    (request, body, done) =>
      body === '' ? done(null) : parseBody(request, body, done),
  );
}
