export { DataSourcesView } from './DataSourcesView';
export { PrivacyView } from './PrivacyView';
export { SettingsView } from './SettingsView';
