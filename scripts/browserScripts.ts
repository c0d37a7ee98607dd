/** Builds the scripts that public pages load into the functions' assets. */
export function buildBrowserScripts(_folder: string): void {}
