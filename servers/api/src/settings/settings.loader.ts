import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { load } from 'js-yaml';
import type { TSchema } from 'typebox';
import { Check } from 'typebox/schema';
import { CONFIG_DIR } from '../paths';
import { SetupError } from '../support/errors';
import { SET_TOGETHER, type Settings, SettingsSchema } from './settings.schema';

export type Environment = Record<string, string | undefined>;

interface SettingNode extends TSchema {
  type?: string;
  env?: string;
  description?: string;
  properties?: Record<string, SettingNode>;
}

/** Takes each setting from the environment, else from the last layer that has it. */
function resolve(node: SettingNode, layers: unknown[], env: Environment, path: string[]): unknown {
  if (node.properties) {
    const entries = Object.entries(node.properties).map(([key, child]) => {
      const inner = layers.map(layer => (layer as Record<string, unknown> | undefined)?.[key]);
      return [key, resolve(child, inner, env, [...path, key])];
    });
    return Object.fromEntries(entries);
  }
  const given = node.env ? env[node.env]?.trim() : undefined;
  const fromEnv = given && (node.type === 'integer' ? Number(given) : given);
  const value = given ? fromEnv : layers.findLast(layer => layer !== undefined);
  if (!(value === undefined && '~optional' in node) && !Check(node, value)) {
    throw new SetupError(`${node.env ?? path.join('.')} must be ${node.description}.`);
  }
  return value;
}

function validateProviderArtwork({ url, logoUrl, starsUrl }: Settings['places']) {
  const isYelp = /^https?:\/\/([\w-]+\.)*yelp\.com([:/]|$)/i.test(url ?? '');
  if (!isYelp) return;
  if (!logoUrl)
    throw new SetupError('PLACES_LOGO_URL must be set, because Yelp requires its own logo.');
  if (!starsUrl?.includes('{rating}')) {
    throw new SetupError(
      'PLACES_STARS_URL must be set and contain {rating}, because Yelp requires its own stars.',
    );
  }
}

export function loadSettings(env: Environment, layer?: 'production' | 'test'): Settings {
  const layers = ['base', ...(layer ? [layer] : [])].map(name =>
    load(readFileSync(join(CONFIG_DIR, `${name}.yml`), 'utf8')),
  );
  const settings = resolve(SettingsSchema as TSchema, layers, env, []) as Settings;

  for (const names of SET_TOGETHER) {
    const [set, unset] = [names.find(name => env[name]), names.find(name => !env[name])];
    if (set && unset) throw new SetupError(`${unset} must be set, because ${set} is.`);
  }
  if (settings.server.publicUrl?.startsWith('https:') && !settings.server.trustProxy) {
    throw new SetupError(
      'TRUST_PROXY must name the proxy behind an https PUBLIC_URL, or all clients would share one rate limit.',
    );
  }
  validateProviderArtwork(settings.places);
  return settings;
}

/** The origin of mailed and shared links. It never comes from a request. */
export function getPublicUrl({ server }: Settings): string {
  return new URL(server.publicUrl ?? `http://localhost:${server.port}`).origin;
}
