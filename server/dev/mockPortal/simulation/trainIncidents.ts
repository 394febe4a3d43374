import type { StopIndex } from '../../../src/timetable/indexes';
import type { Timetable } from '../../../src/timetable/timetable';
import { getRandomInteger, type RandomSource } from '../../seededRandom';
import type { SimulatedStopTime } from './simulatedTrip';

const PARTIAL_CANCELLATION_PROBABILITY = 0.03;
const PLATFORM_CHANGE_PROBABILITY = 0.05;
const MAX_SKIPPED_STOP_COUNT = 3;

/** A partly cancelled train starts later or ends earlier, and still serves two stops. */
function cancelPartially(stopTimes: SimulatedStopTime[], random: RandomSource): SimulatedStopTime[] {
  const skippedCount = Math.min(
    stopTimes.length - 2,
    getRandomInteger(random('skippedCount'), 1, MAX_SKIPPED_STOP_COUNT + 1),
  );
  const startIndex = random('skippedEnd') < 0.5 ? 0 : stopTimes.length - skippedCount;
  return stopTimes.map((stopTime, index) => ({
    ...stopTime,
    isSkipped: index >= startIndex && index < startIndex + skippedCount,
  }));
}

function getRandomPlatformIndex({ stops }: Timetable, stopIndex: StopIndex, fraction: number): StopIndex {
  const platformIndexes = stops
    .getMemberIndexes(stops.getGroupIndex(stopIndex))
    .filter((memberIndex) => memberIndex !== stopIndex && stops.getPlatformCode(memberIndex) !== null)
    .filter((memberIndex) => stops.getOperatorId(memberIndex) === stops.getOperatorId(stopIndex));
  return platformIndexes.at(getRandomInteger(fraction, 0, platformIndexes.length)) ?? stopIndex;
}

export function applyTrainIncidents(
  timetable: Timetable,
  scheduledStopTimes: SimulatedStopTime[],
  random: RandomSource,
): SimulatedStopTime[] {
  const stopTimes = scheduledStopTimes.map((stopTime) => {
    if (random(`platformChange${stopTime.stopSequence}`) >= PLATFORM_CHANGE_PROBABILITY) return stopTime;
    const stopIndex = getRandomPlatformIndex(timetable, stopTime.stopIndex, random('platform'));
    return { ...stopTime, stopIndex, hasPlatformChange: stopIndex !== stopTime.stopIndex };
  });
  return random('partialCancellation') < PARTIAL_CANCELLATION_PROBABILITY
    ? cancelPartially(stopTimes, random)
    : stopTimes;
}
