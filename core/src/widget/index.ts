export * from './file';
export * from './timeline';
