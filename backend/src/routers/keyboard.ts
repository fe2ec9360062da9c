import type { Route } from './route';

export const keyboardRoutes: Route[] = [];
