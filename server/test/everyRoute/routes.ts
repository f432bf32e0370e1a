import type { TestServer } from '../support';

export const STAFF = { EDITORS: 'editor@mill.example', MODERATORS: 'moderator@mill.example' };

/** Every route that the server describes, so that a new one is tested without being listed. */
export async function routesOf(server: TestServer) {
  const { body: document } = await server.client().send('GET', '/openapi.json');
  return Object.entries<object>(document.paths).flatMap(([fullPath, operations]) =>
    Object.entries(operations).map(([verb, operation]) => {
      const [method, path] = [verb.toUpperCase(), fullPath.replace(/^\/api/, '')];
      return {
        name: `${method} ${path}`,
        method,
        operation,
        pathWith: (fill: (parameter: string) => string) => path.replace(/\{(\w+)\}/g, (_, name) => fill(name)),
      };
    }),
  );
}
