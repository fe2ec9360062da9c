import type { Route } from './route';

export const extensionRoutes: Route[] = [];
