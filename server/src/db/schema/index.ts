export * from './accounts';
export * from './files';
export * from './jobs';
export * from './records';
export * from './staff';
export * from './uploads';
export * from './users';
