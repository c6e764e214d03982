import { routes } from '@waypost/backend/routes';
import { ROUTE_EXAMPLES } from './route-examples';

export const ROUTES_BY_NAME = new Map(
  routes.map((route) => [`${route.method.toUpperCase()} ${route.path}`, route]),
);

const ALLOWED_USER_NAMES = {
  public: 'employee',
  session: 'employee',
  member: 'employee',
  employee: 'employee',
  dispatcher: 'dispatcher',
  admin: 'admin',
};

/** `userName` is the member of a scenario who may send the request. */
export const ROUTE_CASES = Object.entries(ROUTE_EXAMPLES).flatMap(([access, examples]) =>
  Object.entries(examples).map(([name, buildRequest]) => ({
    name,
    route: ROUTES_BY_NAME.get(name),
    access,
    buildRequest,
    userName: ALLOWED_USER_NAMES[access],
  })),
);

function buildMultipartBody(content) {
  const body = new FormData();
  body.append('file', new Blob([content]), 'upload');
  return body;
}

/** `routeName` is "METHOD /path". */
export function sendRouteRequest({ api }, routeName: string, { id, query, body, file }) {
  const [method, pathPattern] = routeName.split(' ');
  const path = `${pathPattern.replace(':id', encodeURIComponent(id))}?${new URLSearchParams(query)}`;
  return api.sendRequest(method, path, file === undefined ? body : buildMultipartBody(file));
}

/** Sends `frame`, and resolves with its error, or undefined if it was accepted. */
export async function sendFrameForError(socket, frame) {
  socket.sendFrame(frame);
  // Frames are answered in order, so the refusal of this empty message follows any answer to `frame`.
  await socket.sendMessage({});
  return socket.frames.splice(0).find(({ type }) => type === 'error')?.error;
}

/** Every member of `container`, at any depth, as `{ path, value }`. */
export function listMembers(container, parentPath: string[] = []) {
  if (typeof container !== 'object' || container === null) return [];
  return Object.entries(container).flatMap(([key, value]) => {
    const path = [...parentPath, key];
    return [{ path, value }, ...listMembers(value, path)];
  });
}

/** A copy of `container` with `value` at `path`. */
export function replaceMember(container, [key, ...remainingPath]: string[], value: unknown) {
  const copy = Array.isArray(container) ? [...container] : { ...container };
  copy[key] = remainingPath.length === 0 ? value : replaceMember(container[key], remainingPath, value);
  return copy;
}
