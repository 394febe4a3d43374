export { SearchView, type SearchPurpose } from './SearchView';
export { useGetEndpointName } from './useGetEndpointName';
export { buildSuggestionSections } from './searchSections';
