export * from './catalog';
export { applyParts, createCatalogBuilder } from './catalog.builder';
export * from './catalog.data';
export * from './catalog.serializer';
export { CATALOG_FORMAT } from './entry.columns';
export { toInspectionEntry } from './entry.mapper';
export type * from './entry.types';
export { INDEX_FORMAT } from './index.columns';
export * from './part.codec';
