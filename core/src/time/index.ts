export * from './calendar';
export * from './clocks';
export * from './countdown';
export * from './formats';
export * from './moments';
export * from './zones';
