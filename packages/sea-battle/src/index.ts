export * from './fleet';
export * from './game-state';
export * from './game-view';
export * from './grid';
export * from './phases';
export * from './shots';
