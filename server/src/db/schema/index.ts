export * from './accounts';
export * from './files';
export * from './records';
export * from './uploads';
export * from './users';
