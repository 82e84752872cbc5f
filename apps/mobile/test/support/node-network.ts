/** Node's network APIs, which environment.js provides. */
export const { nodeNetwork } = globalThis as unknown as {
  nodeNetwork: { fetch: typeof fetch; WebSocket: typeof WebSocket };
};
