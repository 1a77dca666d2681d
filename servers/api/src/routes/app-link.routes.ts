import { LINKED_PATH_PATTERNS } from '@placard/domain';
import type { Settings } from '../settings/settings.schema';
import { createNotFoundError } from '../support/errors';
import type { Api } from './route.helpers';

const OPTIONS = { schema: { hide: true } };

/** Serves the two files with which iOS and Android verify that the app may open this origin's links. */
export function addAppLinkRoutes(api: Api, { appLinks }: Settings) {
  const { iosAppId, androidPackage, androidFingerprints } = appLinks;

  api.get('/.well-known/apple-app-site-association', OPTIONS, () => {
    if (!iosAppId) throw createNotFoundError('address');
    const components = LINKED_PATH_PATTERNS.map(pattern => ({ '/': pattern }));
    return { applinks: { details: [{ appIDs: [iosAppId], components }] } };
  });

  api.get('/.well-known/assetlinks.json', OPTIONS, () => {
    if (!androidFingerprints) throw createNotFoundError('address');
    const target = {
      namespace: 'android_app',
      package_name: androidPackage,
      sha256_cert_fingerprints: androidFingerprints.toUpperCase().split(/ *, */),
    };
    return [{ relation: ['delegate_permission/common.handle_all_urls'], target }];
  });
}
