/** Handles the app's API requests to `path`, a string or a RegExp. The screen at the same path still loads. */
function interceptRoute(page, path, handleRoute) {
  return page.route(
    ({ pathname }) =>
      typeof path === 'string' ? pathname === path : path.test(pathname),
    (route, request) =>
      request.isNavigationRequest() && request.frame() === page.mainFrame()
        ? route.fallback()
        : handleRoute(route),
  );
}

/** Leaves requests to `path` unanswered. */
export const stallRoute = (page, path) => interceptRoute(page, path, () => {});

export const failRoute = (page, path) =>
  interceptRoute(page, path, route => route.abort());

export const editResponse = (page, path, editJson) =>
  interceptRoute(page, path, async route => {
    const response = await route.fetch();
    await route.fulfill({ response, json: editJson(await response.json()) });
  });

/** Fails every API request but still serves the app's own files, as airplane mode does on a phone. */
export const disconnectApi = page => failRoute(page, /^(?!\/preview\/)/);
