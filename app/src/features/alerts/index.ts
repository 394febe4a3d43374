export { AlertsBanner } from './AlertsBanner';
export { AlertSheet } from './AlertSheet';
export { AlertsView } from './AlertsView';
export { useAffectedStops, type AffectedStops } from './useAffectedStops';
