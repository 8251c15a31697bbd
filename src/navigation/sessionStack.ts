import type { Role } from '../domain/session/types';

export const getSessionScreen = (role: Role) =>
  role === 'controller' ? 'Controller' : 'StageDisplay';

/** The stack of a live session: its screen, above Home. */
export const getSessionStack = (role: Role) => ({
  index: 1,
  routes: (['Home', getSessionScreen(role)] as const).map(name => ({ name })),
});
