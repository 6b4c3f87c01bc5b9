/** Calls a running server as `startTestApp`'s `call` does: `{ status, body }`. */
export const httpCaller =
  (url) =>
  async (method, path, { as = [], body, headers } = {}) => {
    const isJson = body && !Buffer.isBuffer(body);
    const response = await fetch(url + path, {
      method,
      headers: Object.assign(
        isJson ? { "content-type": "application/json" } : {},
        ...[as].flat().map((caller) => caller.headers),
        headers,
      ),
      body: isJson ? JSON.stringify(body) : body,
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const answersJson = /json/.test(response.headers.get("content-type"));
    return {
      status: response.status,
      body: answersJson ? JSON.parse(bytes) : bytes,
    };
  };
