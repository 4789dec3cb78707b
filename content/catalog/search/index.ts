export { searchCatalog } from './searchCatalog';
export { getSearchIndex } from './searchIndex';
