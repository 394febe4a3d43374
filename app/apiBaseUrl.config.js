const DEV_SERVER_URL = 'http://localhost:3000';

/** Validates the value of API_BASE_URL and returns it without a trailing slash. */
function resolveApiBaseUrl(value, isRelease) {
  const urlText = value?.trim() || (isRelease ? '' : DEV_SERVER_URL);
  const protocols = isRelease ? ['https:'] : ['http:', 'https:'];
  if (!URL.canParse(urlText) || !protocols.includes(new URL(urlText).protocol)) {
    const expected = protocols.map((protocol) => `${protocol}//`).join(' or ');
    throw new Error(`API_BASE_URL must start with ${expected} in this build, but is "${urlText}"`);
  }
  return urlText.replace(/\/+$/, '');
}

module.exports = { resolveApiBaseUrl };
