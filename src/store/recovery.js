export { connectHealthStore, disconnectHealthStore, readHealthStore } from './healthActions';
export { selectHealthRead } from './healthReadSlice';
export * from './recoveryActions';
export * from './recoverySelectors';
export { selectIgnoredSuggestion } from './recoverySuggestionSlice';
