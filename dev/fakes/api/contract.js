import addFormats from 'ajv-formats';
import Ajv from 'ajv/dist/2020';

import openApi from '../../../server/openapi.json';

const ajv = new Ajv({ strict: false });
addFormats(ajv);
// Unknown properties are what a misspelled field looks like.
const schemas = Object.fromEntries(
  Object.entries(openApi.components.schemas).map(([name, schema]) => [
    name,
    schema.properties ? { ...schema, additionalProperties: false } : schema,
  ]),
);
ajv.addSchema({ components: { schemas } }, 'openapi');

// Sorted so that /movements/summary is tried before /movements/{movement_id}.
const PATHS = Object.keys(openApi.paths).sort();

/** @returns {string | undefined} The operation, such as `GET /movements/{movement_id}`. */
export const findOperation = (method, pathname) => {
  const path = PATHS.find(
    template =>
      method.toLowerCase() in openApi.paths[template] &&
      new RegExp(`^${template.replace(/{\w+}/g, '[^/]+')}$`).test(pathname),
  );
  return path && `${method} ${path}`;
};

const getDefinition = operation => {
  const [method, path] = operation.split(' ');
  return openApi.paths[path][method.toLowerCase()];
};

const validateContent = (label, definition, body) => {
  const schema = definition?.content?.['application/json'].schema;
  const localSchema =
    schema &&
    JSON.parse(JSON.stringify(schema).replaceAll('"#/', '"openapi#/'));
  if (localSchema && !ajv.validate(localSchema, body)) {
    throw new Error(
      `${label} differs from openapi.json: ${JSON.stringify(ajv.errors)}`,
    );
  }
};

export const validateRequest = (operation, body) =>
  validateContent(
    `The request of ${operation}`,
    getDefinition(operation).requestBody,
    body,
  );

export const validateResponse = (operation, { status, body }) => {
  const { responses } = getDefinition(operation);
  const definition = responses[status] ?? responses[`${String(status)[0]}XX`];
  if (!definition) {
    throw new Error(`openapi.json has no status ${status} for ${operation}`);
  }
  validateContent(`The response of ${operation}`, definition, body);
};
