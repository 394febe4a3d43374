const PLATFORM_SUFFIX_PATTERNS = [
  // "perron 3", "- Quai 02", "(Perron D)", "quai 1 (tram)"; not a street such as "Quai de Rome".
  /[\s,(-]+(?:perron|quai) ([a-z]?\d{1,2}(?: ?bis|[a-z])?|[a-z])\)?(?: \(.*\))?$/i,
  // "perron Van Stralen".
  / perron (\p{Lu}.*)$/u,
];

function removeLeadingZeros(platformCode: string): string {
  return platformCode.replace(/^0+(?=\d)/, '');
}

/** Returns `name` without its platform suffix, and the platform code from `feedPlatformCode`, else from that suffix. */
export function splitPlatformCode(
  name: string,
  feedPlatformCode: string,
): { name: string; platformCode: string } {
  const suffix = PLATFORM_SUFFIX_PATTERNS.map((pattern) => pattern.exec(name)).find(
    (match) => match !== null,
  );
  const platformCode = feedPlatformCode || (suffix?.[1] ?? '');
  return { name: name.slice(0, suffix?.index), platformCode: removeLeadingZeros(platformCode) };
}
