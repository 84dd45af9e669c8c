import type { Api } from './api';

export interface Route {
  method: string;
  /** With `:name` parameters. */
  path: string;
}

/** The routes that the running server really has, pages aside. */
export function routeTable(api: Api): Route[] {
  return api.app
    .getHttpAdapter()
    .getInstance()
    .router.stack.flatMap(({ route }) =>
      typeof route?.path === 'string' && !route.path.includes('*')
        ? [{ method: route.stack[0].method.toUpperCase(), path: route.path }]
        : [],
    );
}

export const routeName = ({ method, path }: Route) => `${method} ${path}`;

export const pathWith = (route: Route, values: Record<string, string>) =>
  route.path.replace(/:(\w+)/g, (_match, name) => values[name] ?? 'unknown');
