export * from './foldText';
export * from './locale';
