import * as z from 'zod/mini';
import { SpotifyError } from '../problem';

/** Null for text that is not JSON of this shape. */
export function readJson<Value>(schema: z.ZodMiniType<Value>, text: string): Value | null {
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}

export function readReply<Value>(schema: z.ZodMiniType<Value>, text: string): Value {
  const value = readJson(schema, text);
  if (value === null) throw new SpotifyError({ kind: 'unavailable' });
  return value;
}

export const apiErrorReply = z.object({
  error: z.object({ message: z.string(), reason: z.nullish(z.string()) }),
});

export const oauthErrorReply = z.object({
  error: z.string(),
  error_description: z.nullish(z.string()),
});

export const tokenReply = z.object({
  access_token: z.string().check(z.minLength(1)),
  expires_in: z.number().check(z.positive()),
  refresh_token: z.nullish(z.string()),
});

export const profileReply = z.object({ display_name: z.nullish(z.string()) });

/** The app opens and loads these, so no other scheme may come in. */
const webAddress = z.url({ protocol: /^https?$/ });

export const trackReply = z.object({
  uri: z.string(),
  name: z.string(),
  duration_ms: z.number(),
  is_playable: z.nullish(z.boolean()),
  artists: z.array(z.object({ name: z.string() })),
  album: z.object({
    name: z.string(),
    images: z.nullish(z.array(z.object({ url: webAddress }))),
  }),
  external_urls: z.nullish(z.object({ spotify: z.nullish(webAddress) })),
});

export const searchReply = z.object({
  tracks: z.object({ items: z.array(z.nullable(trackReply)), next: z.nullish(z.string()) }),
});

export const devicesReply = z.object({
  devices: z.array(
    z.object({
      id: z.nullable(z.string()),
      name: z.string(),
      type: z.string(),
      is_restricted: z.boolean(),
    }),
  ),
});

export const playerReply = z.object({
  device: z.object({ id: z.nullable(z.string()) }),
  is_playing: z.boolean(),
  progress_ms: z.nullish(z.number()),
  repeat_state: z.string(),
  item: z.nullish(z.object({ uri: z.string(), name: z.string(), duration_ms: z.number() })),
});
