/** The entry file of the worker thread that decodes and applies live feeds. */
import { workerData } from 'piscina';
import { getLiveFeed } from '../operators/feedApis';
import { processFeed, type ProcessedFeed, type WorkerFeedTask } from '../realtime/service/feedProcessor';
import { Timetable } from '../timetable/timetable';
import type { TimetableData } from '../timetable/timetableData';

const timetable = new Timetable(workerData as TimetableData);

export default function runFeedTask(task: WorkerFeedTask): ProcessedFeed {
  return processFeed(timetable, getLiveFeed(task.feedId), task);
}

/** Answers once this module has loaded. */
export function confirmStarted(): boolean {
  return true;
}
