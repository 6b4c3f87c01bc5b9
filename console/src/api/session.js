import { create } from "zustand";
import { persist } from "zustand/middleware";

/** Who is signed in. `expired` tells a session that ended by itself from a sign-out. */
export const useSession = create(
  persist(() => ({ token: null, email: null, expired: false }), {
    name: "console.session",
    version: 1,
    partialize: ({ token, email }) => ({ token, email }),
  }),
);

export const startSession = ({ token, user }) =>
  useSession.setState({ token, email: user.email, expired: false });

export const endSession = ({ expired = false } = {}) =>
  useSession.setState({ token: null, email: null, expired });

/** The signed-in operator's address. */
export const useMyEmail = () => useSession(({ email }) => email);

/** The key of an unsaved text about `subject`. It is the operator's own, as they may share a computer. */
export const useDraftKey = (subject) =>
  useSession(({ email }) => `${email} ${subject}`);
