import {readFileSync} from 'node:fs';
import {parse} from 'yaml';
import {OPENAPI_PATH} from '../../src/middleware/contract.ts';

interface OpenApiDocument {
  paths: Record<
    string,
    Record<string, {operationId: string; security?: object[]}>
  >;
  components: {schemas: Record<string, object>};
}

const document: OpenApiDocument = parse(readFileSync(OPENAPI_PATH, 'utf8'));

export const SCHEMAS = document.components.schemas;

export const OPERATIONS = Object.entries(document.paths).flatMap(
  ([path, pathItem]) =>
    Object.entries(pathItem)
      .filter(([key]) => key !== 'parameters')
      .map(([method, operation]) => ({
        path,
        method,
        operationId: operation.operationId,
        isPublic: operation.security?.length === 0,
        hasBody: 'requestBody' in operation,
      })),
);

export function fillPath(path: string, parameter: string): string {
  return path.replace(/\{\w+\}/, () => parameter);
}
