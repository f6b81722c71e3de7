export interface Reply {
  status: number;
  body?: string;
  headers?: Record<string, string>;
}

const typed = (status: number, type: string, body: string): Reply => ({
  status,
  body,
  headers: { 'Content-Type': `${type}; charset=utf-8` },
});

export const json = (value: unknown, status = 200) =>
  typed(status, 'application/json', JSON.stringify(value));
export const text = (body: string, status = 200) => typed(status, 'text/plain', body);
export const html = (body: string, status = 200) => typed(status, 'text/html', body);
export const svg = (body: string) => typed(200, 'image/svg+xml', body);
export const redirect = (to: string, status = 303): Reply => ({
  status,
  headers: { Location: to },
});

export const apiError = (status: number, message: string, reason?: string) =>
  json({ error: { status, message, reason } }, status);

export const oauthError = (error: string, description: string) =>
  json({ error, error_description: description }, 400);

export function tooManyRequests(retryAfterSeconds: number, reason?: string): Reply {
  const reply = apiError(429, 'Too many requests', reason);
  return { ...reply, headers: { ...reply.headers, 'Retry-After': `${retryAfterSeconds}` } };
}

const commandFailed = (status: number, why: string, reason: string) =>
  apiError(status, `Player command failed: ${why}`, reason);

/** The failures that Spotify is known to give, in its own words. */
export const FAILURES = {
  invalidLimit: apiError(400, 'Invalid limit'),
  tokenExpired: apiError(401, 'The access token expired'),
  notRegistered: text(
    'The user is not registered for this application. Please check your settings on https://developer.spotify.com/dashboard.',
    403,
  ),
  ownerNotPremium: text(
    'Active premium subscription required for the owner of the app. When the subscription status changes, it can take a few hours before requests are allowed again.',
    403,
  ),
  premiumRequired: commandFailed(403, 'Premium required', 'PREMIUM_REQUIRED'),
  noActiveDevice: commandFailed(404, 'No active device found', 'NO_ACTIVE_DEVICE'),
  deviceNotFound: apiError(404, 'Device not found'),
  volumeDisallowed: commandFailed(403, 'Cannot control device volume', 'VOLUME_CONTROL_DISALLOW'),
  restrictionViolated: commandFailed(403, 'Restriction violated', 'UNKNOWN'),
  rateLimited: tooManyRequests(2),
  quotaExceeded: tooManyRequests(52_531, 'QUOTA_EXCEEDED'),
  badGateway: apiError(502, 'Bad gateway.'),
  refreshExpired: oauthError('invalid_grant', 'Refresh token expired'),
  refreshRevoked: oauthError('invalid_grant', 'Refresh token revoked'),
  malformed: typed(200, 'application/json', '{"tracks":{"items":[{"name":'),
} satisfies Record<string, Reply>;

export type FailureName = keyof typeof FAILURES;
