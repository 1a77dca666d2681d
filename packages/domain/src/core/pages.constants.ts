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
