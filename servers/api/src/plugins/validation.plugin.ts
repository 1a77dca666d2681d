import { Ajv } from 'ajv';
import addFormats from 'ajv-formats';
import type { FastifyInstance } from 'fastify';

/** An address is all text and has to be converted. A JSON body has types, and must have ours. */
export function addValidation(app: FastifyInstance) {
  const create = (coerceTypes: boolean) =>
    addFormats(
      new Ajv({ coerceTypes, useDefaults: true, removeAdditional: true, allowUnionTypes: true }),
    );
  const [exact, converting] = [create(false), create(true)];
  app.setValidatorCompiler(({ schema, httpPart }) =>
    (httpPart === 'body' ? exact : converting).compile(schema),
  );
}
