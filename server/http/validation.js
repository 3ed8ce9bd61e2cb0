import { FORMATS } from './schemas.js';

export const ajvOptions = {
  customOptions: {
    // "7" is not 7, and null is not false: a body means what it says or is refused.
    coerceTypes: false,
    removeAdditional: false,
    formats: Object.fromEntries(Object.entries(FORMATS).map(([name, [test]]) => [name, test])),
  },
};

const causeOf = ({ keyword, params, message }) => {
  if (keyword === 'format') return FORMATS[params.format][1];
  if (keyword === 'enum') return `must be one of ${params.allowedValues.join(', ')}`;
  if (keyword === 'const') return `must be ${params.allowedValue}`;
  if (keyword === 'required') return 'is required';
  return keyword === 'additionalProperties' ? 'is not a known field' : message;
};

/** A schema error as one sentence that names the field and the cause. */
export const describeError = ([error], whole) => {
  const { missingProperty, additionalProperty } = error.params;
  const path = [
    ...error.instancePath.split('/'),
    missingProperty,
    additionalProperty?.slice(0, 64),
  ];
  return `${path.filter(Boolean).join('.') || whole} ${causeOf(error)}.`;
};

/** For batches, where one bad item spoils no other: gives each item's fault, or undefined. */
export const itemChecker = (request, schema, whole) => {
  const validate = request.compileValidationSchema(schema);
  return (item) => (validate(item) ? undefined : describeError(validate.errors, whole));
};

/** A query string holds only text, so its declared integers are converted before validation. */
export const integerQueryParser = (schema) => {
  const names = Object.keys(schema.properties).filter(
    (name) => schema.properties[name].type === 'integer'
  );
  return async ({ query }) => {
    for (const name of names) if (/^-?\d+$/.test(query[name])) query[name] = Number(query[name]);
  };
};
