export * from './layout.config';
export * from './palette.config';
export * from './typography.config';
