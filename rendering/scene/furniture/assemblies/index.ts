export * from './bedding';
export * from './foliage';
export * from './frames';
export * from './fronts';
export * from './inlays';
export * from './plumbing';
export * from './shelves';
