export * from './facts';
export * from './wording';
