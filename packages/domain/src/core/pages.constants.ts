/** The app's addresses. The server answers each with the web app, so none may be an API route. */
export const PAGES = {
  search: '/',
  updates: '/updates',
  favorites: '/saved',
  profile: '/profile',
  feedback: '/profile/feedback',
  restaurant: '/r/:id',
  report: '/r/:id/:inspectionId',
  about: '/about',
  privacy: '/privacy',
  signIn: '/sign-in',
  forgotPassword: '/forgot-password',
  resetPassword: '/reset-password',
  confirmEmail: '/confirm-email',
  unsubscribe: '/unsubscribe',
} as const;

/**
 * The paths that open in the installed app, where `*` matches any rest. Sign In is left out, because
 * Apple's redirect flow ends there and must stay in the browser that began it.
 */
export const LINKED_PATH_PATTERNS = Array.from(
  new Set(
    Object.values(PAGES)
      .filter(path => path !== PAGES.signIn)
      .map(path => path.replace(/:.*/, '*')),
  ),
);
