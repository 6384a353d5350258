/** Gives a list that gains a line whenever a page breaks its security policy or asks another host. */
export async function watchPolicy(context, {url, ctx}) {
  const breaches = [];
  const ownHosts = [url, ctx?.settings.mapTilesUrl].filter(Boolean).map(own => new URL(own).host);

  context.on('request', request => {
    const {host} = new URL(request.url());
    if (host && !ownHosts.includes(host)) breaches.push(`Asked another host: ${request.url()}`);
  });

  await context.exposeFunction('reportBreach', breach => breaches.push(breach));
  await context.addInitScript(() =>
    document.addEventListener('securitypolicyviolation', event =>
      window.reportBreach(
        `Broke ${event.effectiveDirective} (server/src/http/protectPages.js): ${event.blockedURI}`,
      ),
    ),
  );
  return breaches;
}
