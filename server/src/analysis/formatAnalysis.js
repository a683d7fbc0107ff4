import { API_SCHEMAS } from '../openapi.js';
import { removeLinks } from '../safety/links.js';
import { shortenText } from '../text/shortenText.js';

function formatValue(value, schema) {
  if (schema.$ref) return formatValue(value, API_SCHEMAS[schema.$ref.split('/').at(-1)]);
  if (schema.maxLength) return shortenText(removeLinks(value).trim(), schema.maxLength);
  if (schema.type === 'array') {
    const items = value.map((item) => formatValue(item, schema.items));
    return [...new Set(items)].filter((item) => item !== '').slice(0, schema.maxItems);
  }
  if (schema.type === 'object') {
    return Object.fromEntries(
      Object.entries(schema.properties).map(([name, propertySchema]) => [
        name,
        formatValue(value[name], propertySchema),
      ]),
    );
  }
  return value;
}

/** Removes links and empty or repeated list items, and applies the length limits in openapi.yaml. */
export function formatAnalysis(analysis) {
  return formatValue(analysis, API_SCHEMAS.Analysis);
}
