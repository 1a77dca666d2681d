import { Ajv, type Options } from 'ajv';
import addFormats from 'ajv-formats';
import type { FastifyInstance } from 'fastify';

function createAjv(options?: Options) {
  return addFormats(
    new Ajv({ useDefaults: true, removeAdditional: true, allowUnionTypes: true, ...options }),
  );
}

/** URL parameters are strings and are coerced. A JSON body must already have the schema's types. */
export function addValidation(app: FastifyInstance) {
  const bodyAjv = createAjv();
  // With strictNumbers, Ajv coerces "Infinity" and then skips `minimum` and `maximum` for it.
  const urlAjv = createAjv({ coerceTypes: true, strictNumbers: false });
  app.setValidatorCompiler(({ schema, httpPart }) =>
    (httpPart === 'body' ? bodyAjv : urlAjv).compile(schema),
  );
}
