import { REACHABILITY_PATH } from '@realtor/domain/sync/live-messages';
import { createPdf, signUpload } from '../../factories/uploads.ts';
import { getUrlPath } from '../../raw-request.ts';
import { type AccessRow, expectForAnyone } from '../access-row.ts';
import type { Scenario } from '../scenario.ts';
import { createImage } from '../scenario-files.ts';

// A signature or a link's token is the only credential of these routes, so every role gets the same status.

function defineGetRow(
  pathPattern: string,
  status: number,
  getPath: (scenario: Scenario) => Promise<string> | string = () => pathPattern,
): AccessRow {
  return {
    route: `GET ${pathPattern}`,
    expected: expectForAnyone(status),
    createRequest: async (scenario) => ({ method: 'GET', path: await getPath(scenario) }),
  };
}

function signDocumentUpload({ api, staff, privateClient }: Scenario) {
  const targetId = privateClient.requestId;
  return signUpload(api, staff.owner, { target: 'client_request', targetId, contentType: 'application/pdf' });
}

export const NON_JSON_ROWS: AccessRow[] = [
  defineGetRow('/openapi.json', 200),
  {
    route: `HEAD ${REACHABILITY_PATH}`,
    expected: expectForAnyone(204),
    createRequest: () => ({ method: 'HEAD', path: REACHABILITY_PATH }),
  },
  defineGetRow('/media/*', 200, async (scenario) => {
    const { objectKey } = await createImage(scenario, 'photo');
    return getUrlPath(scenario.api.dependencies.urlSigner.signUrl('GET', objectKey, 60));
  }),
  {
    ...defineGetRow(
      '/media/*',
      403,
      async (scenario) => `/media/${(await createImage(scenario, 'photo')).objectKey}`,
    ),
    variant: 'unsigned',
  },
  {
    route: 'PUT /media/*',
    expected: expectForAnyone(204),
    createRequest: async (scenario) => {
      const { uploadUrl } = await signDocumentUpload(scenario);
      return { method: 'PUT', path: getUrlPath(uploadUrl), body: createPdf() };
    },
  },
  {
    route: 'PUT /media/*',
    variant: 'unsigned',
    expected: expectForAnyone(403),
    createRequest: async (scenario) => {
      const { objectKey } = await signDocumentUpload(scenario);
      return { method: 'PUT', path: `/media/${objectKey}`, body: createPdf() };
    },
  },
  defineGetRow('/s/:token', 200, ({ privateClient }) => `/s/${privateClient.token}`),
  {
    route: 'POST /s/:token',
    expected: expectForAnyone(303),
    createRequest: ({ privateClient, listingNumber }) => ({
      method: 'POST',
      path: `/s/${privateClient.token}`,
      headers: { 'content-type': 'application/x-www-form-urlencoded' },
      body: `listingNumber=${listingNumber}&reaction=liked&note=Nice`,
    }),
  },
  defineGetRow('/s/:token/images/:mediaId/:size.jpg', 200, async (scenario) => {
    const photo = await createImage(scenario, 'photo');
    return `/s/${scenario.privateClient.token}/images/${photo.id}/card.jpg`;
  }),
  ...[400, 600, 700].map((weight) => defineGetRow(`/s/fonts/inter-${weight}.woff2`, 200)),
];
