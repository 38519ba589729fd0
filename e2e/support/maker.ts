/** The demo's MAKER_TOKEN while the tests run. */
export const makerToken = 'the-maker-token-of-the-browser-tests';
