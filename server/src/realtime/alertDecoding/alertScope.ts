/** For feeds that omit the entities of local notices too, so that their absence does not mean "the whole network". */
import bindings, { type transit_realtime } from 'gtfs-realtime-bindings';
import { UNMATCHED_ENTITY, type FeedAlert } from '../alerts/feedAlert';

const { STRIKE } = bindings.transit_realtime.Alert.Cause;

/** In Dutch, French and English. */
const OPERATOR_WIDE_PATTERNS: readonly RegExp[] = [
  /staking|grève|(?<!lightning )\bstrikes?\b/i,
  /vakbondsactie|(syndicale|sociale) actie|actions? (syndicale|sociale)|mouvement social|(union|industrial) action/i,
  /nationale (actiedag|betoging)|(journée d.actions?|manifestation) nationale|national (day of action|demonstration)/i,
  /(hele|volledige) [\w-]*(net|netwerk|land)\b|(tout le|ensemble du) (réseau|pays)|(whole|entire) (\w+ )?(network|country)/i,
];

function hasOperatorWideText({ header, description }: FeedAlert): boolean {
  const text = [...Object.values(header), ...Object.values(description)].join('\n');
  return OPERATOR_WIDE_PATTERNS.some((pattern) => pattern.test(text));
}

/** An alert without entities stays operator-wide only if its cause is a strike, or it mentions one or the whole network. */
export function restrictUnlocatedAlert(
  alert: FeedAlert,
  cause?: transit_realtime.IAlert['cause'],
): FeedAlert {
  if (alert.informedEntities.length > 0 || cause === STRIKE || hasOperatorWideText(alert)) return alert;
  return { ...alert, informedEntities: [UNMATCHED_ENTITY] };
}
