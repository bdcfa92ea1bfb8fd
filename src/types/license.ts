/** `license` is an SPDX expression. `text` is empty when the package has no licence file. */
export type LicenseNotice = { name: string; license: string; text: string };
