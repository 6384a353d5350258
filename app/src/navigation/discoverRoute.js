/** The params of `Tabs` that open Discover, with the list of my communities behind it. */
export const DISCOVER_ROUTE = {screen: 'Communities', params: {screen: 'Discover', initial: false}};
