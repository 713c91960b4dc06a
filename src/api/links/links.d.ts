export type OpenInBrowser = (url: string) => Promise<void>;

export const openInBrowser: OpenInBrowser;
