/** Marks that the build leaves in the web export for the server to fill. */

/** The element of public/index.html that carries the app's config. */
export const CONFIG_SLOT = '<script id="app-config" type="application/json">';

/** In sw.js, stands for the revision of index.html. */
export const PAGE_REVISION_SLOT = '%PAGE_REVISION%';
