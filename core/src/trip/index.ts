export * from './ages';
export * from './entitlement';
