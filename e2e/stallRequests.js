/** Holds requests to `urlPattern`, and returns a function that fails them. */
export const stallRequests = async (page, urlPattern) => {
  const routes = [];
  await page.route(urlPattern, route => routes.push(route));
  return async () => {
    await Promise.all(routes.map(route => route.abort()));
    await page.unroute(urlPattern);
  };
};
