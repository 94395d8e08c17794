/** False once the user has signed out: a refusal then says nothing about that user's access. */
export function isSessionActive(session) {
  return session.services.auth.currentUser?.uid === session.user.uid;
}
