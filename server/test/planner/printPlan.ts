/**
 * Prints the `/plan` response for a text timetable. The app's tests, which cannot import the server, run it.
 * Arguments: the options of `createTestPlanner` and the query, each as JSON.
 */
import { createTestPlanner } from './createTestPlanner';

const [options, query] = process.argv.slice(2).map((json) => JSON.parse(json));
console.log(JSON.stringify(await createTestPlanner(options).getPlan(query)));
