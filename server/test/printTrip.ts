/**
 * Prints the `/trips/{id}` response for a text timetable. The app's tests, which cannot import the server,
 * run it. Arguments: the options of `buildQueryContext` as JSON, and the trip id.
 */
import { getTrip } from '../src/trips/getTrip';
import { buildQueryContext } from './realtime/buildQueryContext';

const [optionsJson, tripId] = process.argv.slice(2);
console.log(JSON.stringify(getTrip(buildQueryContext(JSON.parse(optionsJson)), tripId)));
