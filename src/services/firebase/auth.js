import { onAuthStateChanged, signInWithCustomToken, signOut } from 'firebase/auth';

export const createAuthService = (auth) => ({
  watchUserId: (onChange) => onAuthStateChanged(auth, (user) => onChange(user?.uid ?? null)),
  waitUntilRestored: () => auth.authStateReady(),
  async signIn(token) {
    await signInWithCustomToken(auth, token);
  },
  signOut: () => signOut(auth),
});
