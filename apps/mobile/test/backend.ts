const { fetch } = globalThis.nodeGlobals;

/** Starts the real server on a fresh copy of the demo data. */
export async function startBackend() {
  const hostUrl = process.env.BACKEND_HOST_URL;
  const { id, url } = await (await fetch(`${hostUrl}/backends`, { method: 'POST' })).json();
  return {
    url,
    /** Runs a statement as an administrator would, and returns its rows. */
    runSql: async (statement: string) =>
      (await fetch(`${hostUrl}/backends/${id}/sql`, { method: 'POST', body: statement })).json(),
    stop: () => fetch(`${hostUrl}/backends/${id}`, { method: 'DELETE' }),
  };
}
