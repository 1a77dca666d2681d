export * from './column.types';
export * from './term.column';
export * from './term.writer';
