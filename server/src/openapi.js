import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { parse } from 'yaml';

export const OPENAPI_PATH = fileURLToPath(new URL('../openapi.yaml', import.meta.url));

const document = parse(readFileSync(OPENAPI_PATH, 'utf8'));

export const API_PATHS = Object.keys(document.paths);
export const API_SCHEMAS = document.components.schemas;
