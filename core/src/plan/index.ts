export * from './move';
export * from './parts';
