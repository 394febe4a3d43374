import { getOperatorName } from '@transit/core';
import { getServicePeriod, type ServicePeriod } from './gtfs/feedStatistics';
import type { FeedProblems } from './tables/problemLog';
import type { ParsedFeed } from './tables/readGtfsFeed';

export interface OperatorSummary extends ServicePeriod, FeedProblems {
  operatorId: string;
  stopCount: number;
  routeCount: number;
  tripCount: number;
  stopTimeCount: number;
}

export interface ImportReport {
  /** The current snapshot after the import. */
  snapshotPath: string;
  /** false when no source changed, so that the previous snapshot remains current. */
  isNewSnapshot: boolean;
  operators: OperatorSummary[];
  /** One message per unusable source, with file and cause. */
  rejections: string[];
  /** One message per missing or unusable source, with its effect. */
  degradations: string[];
}

export function summarizeFeed(operatorId: string, { feed, problems }: ParsedFeed): OperatorSummary {
  return {
    operatorId,
    stopCount: feed.stops.length,
    routeCount: feed.routes.length,
    tripCount: feed.patterns.reduce((count, { trips }) => count + trips.length, 0),
    stopTimeCount: feed.patterns.reduce(
      (count, { trips, stopIndexes }) => count + trips.length * stopIndexes.length,
      0,
    ),
    ...getServicePeriod(feed),
    ...problems,
  };
}

function formatCount(count: number, noun: string): string {
  return `${count.toLocaleString('en')} ${noun}${count === 1 ? '' : 's'}`;
}

function formatOperatorSummary(summary: OperatorSummary): string[] {
  const counts = [
    formatCount(summary.stopCount, 'stop'),
    formatCount(summary.routeCount, 'route'),
    formatCount(summary.tripCount, 'trip'),
    formatCount(summary.stopTimeCount, 'stop time'),
  ];
  const title = `${getOperatorName(summary.operatorId)}: ${counts.join(', ')}, ${summary.firstServiceDate} to ${summary.lastServiceDate}`;
  if (summary.badRowCount === 0 && summary.omittedRoutes.length === 0) return [title];
  return [
    title,
    `  ${formatCount(summary.badRowCount, 'bad row')}, ${formatCount(summary.droppedTripCount, 'dropped trip')}:`,
    ...[...summary.examples, ...summary.omittedRoutes].map((message) => `    ${message}`),
  ];
}

/** Omits the rejections, which belong on the error stream. */
export function formatImportReport({
  operators,
  degradations,
  isNewSnapshot,
  snapshotPath,
}: ImportReport): string {
  return [
    ...operators.flatMap(formatOperatorSummary),
    ...degradations.map((degradation) => `Degraded: ${degradation}`),
    isNewSnapshot ? `Published ${snapshotPath}` : `No usable source changed; ${snapshotPath} remains current`,
  ].join('\n');
}
