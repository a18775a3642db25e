import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { microsoftEndpoints } from '@hei/shared';
import { Events, OAuth2Issuer, OAuth2Service } from 'oauth2-mock-server';

export const TENANT_ID = '11111111-1111-4111-8111-111111111111';
export const CLIENT_ID = '22222222-2222-4222-8222-222222222222';

export const ACCOUNTS = {
  admin: { name: 'Inspection engineer', oid: 'aaaaaaaa-0000-4000-8000-000000000001', roles: ['Admin'] },
  member: { name: 'Day shift inspector', oid: 'aaaaaaaa-0000-4000-8000-000000000002', roles: ['Member'] },
  nightMember: { name: 'Night shift inspector', oid: 'aaaaaaaa-0000-4000-8000-000000000003', roles: ['Member'] },
  outsider: { name: 'Visitor', oid: 'aaaaaaaa-0000-4000-8000-000000000004', roles: [] },
  engineer: { name: 'Plant engineer', oid: 'aaaaaaaa-0000-4000-8000-000000000005', roles: ['Engineer'] },
  inspector: { name: 'Field inspector', oid: 'aaaaaaaa-0000-4000-8000-000000000006', roles: ['Inspector'] },
  viewer: { name: 'Auditor', oid: 'aaaaaaaa-0000-4000-8000-000000000007', roles: ['Viewer'] },
};
export type AccountName = keyof typeof ACCOUNTS;

export interface IdentityProvider {
  /** The settings that point a server at this provider. */
  env: Record<'MICROSOFT_AUTHORITY' | 'MICROSOFT_TENANT_ID' | 'MICROSOFT_CLIENT_ID', string>;
  issuer: OAuth2Issuer;
  /** Gives an account other app roles, from its next sign-in. */
  setRoles(account: AccountName, roles: string[]): void;
  close(): Promise<void>;
}

function accountPicker(request: URL): string {
  const links = Object.entries(ACCOUNTS).map(([hint, { name, roles }]) => {
    const query = new URLSearchParams(request.searchParams);
    query.set('login_hint', hint);
    return `<a href="?${query}"><b>${name}</b> ${roles[0] ?? 'No role'}</a>`;
  });
  return `<!doctype html><html lang="en"><meta name="viewport" content="width=device-width"><title>Stand-in sign-in</title>
    <style>
      :root { color-scheme: light dark; font: 16px system-ui }
      main { max-width: 400px; margin: 10vh auto; padding: 16px }
      a { display: flex; justify-content: space-between; margin: 12px 0; padding: 16px; border: 1px solid; border-radius: 8px; color: inherit; text-decoration: none }
    </style>
    <main><h1>Stand-in sign-in</h1><p>This is not Microsoft. Choose who to be.</p>${links.join('')}</main>`;
}

/** A real OIDC server on loopback, with Microsoft's paths and claims. It signs in whoever is chosen on its page. */
export async function startIdentityProvider(): Promise<IdentityProvider> {
  const paths = microsoftEndpoints('', TENANT_ID);
  const issuer = new OAuth2Issuer();
  await issuer.keys.generate('RS256');
  const service = new OAuth2Service(issuer, {
    authorize: paths.authorizationEndpoint,
    token: paths.tokenEndpoint,
    jwks: paths.keysEndpoint,
  });

  const accounts = structuredClone<Record<AccountName, { roles: string[] }>>(ACCOUNTS);
  const grants = new Map<string, URLSearchParams>();
  service.on(Events.BeforeAuthorizeRedirect, ({ url }, request) => {
    grants.set(url.searchParams.get('code'), new URL(request.url, issuer.url).searchParams);
  });
  service.on(Events.BeforeTokenSigning, ({ payload }, { body }) => {
    const grant = grants.get(body.code);
    // As at Microsoft, the profile scope is what brings the account id.
    if (!grant?.get('scope')?.split(' ').includes('profile')) return;
    Object.assign(payload, { tid: TENANT_ID, ...accounts[grant.get('login_hint') as AccountName] });
  });
  service.on(Events.BeforeResponse, (response, { body }) => {
    // The library checks a verifier only when one is sent.
    if (!body.code_verifier || body.redirect_uri !== grants.get(body.code)?.get('redirect_uri')) {
      Object.assign(response, { statusCode: 400, body: { error: 'invalid_grant' } });
    }
    grants.delete(body.code);
  });

  const server = createServer((request, response) => {
    const url = new URL(request.url!, issuer.url);
    if (url.pathname === paths.authorizationEndpoint && !url.searchParams.has('login_hint')) {
      response.setHeader('content-type', 'text/html; charset=utf-8').end(accountPicker(url));
    } else service.requestHandler(request, response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const authority = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  issuer.url = authority + paths.issuer;

  return {
    env: { MICROSOFT_AUTHORITY: authority, MICROSOFT_TENANT_ID: TENANT_ID, MICROSOFT_CLIENT_ID: CLIENT_ID },
    issuer,
    setRoles: (account, roles) => void (accounts[account].roles = roles),
    async close() {
      server.close().closeAllConnections();
    },
  };
}
