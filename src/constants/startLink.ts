/** Any app or web page can open this URL, so it leads to a confirmation and never writes. */
export const START_LINK_URL = 'accalmie://start';
