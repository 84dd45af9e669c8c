export * from './plan-document';
