import type { Role } from '../domain/session/types';

/** The stack of a live session: its screen, above Home. */
export const getSessionStack = (role: Role) => ({
  index: 1,
  routes: [
    { name: 'Home' as const },
    {
      name:
        role === 'controller'
          ? ('Controller' as const)
          : ('StageDisplay' as const),
    },
  ],
});
