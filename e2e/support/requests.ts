/** Leaves the requests to `url` pending. Returns the function that lets them, and all later ones, reach the server. */
export async function holdRequests(page, url) {
    let releaseRequests;
    const release = new Promise((resolve) => (releaseRequests = resolve));
    await page.route(url, (route) => release.then(() => route.fallback()));
    return releaseRequests;
}
