/** The camera needs a session: without one, Start session comes first. */
export const cameraRoute = (sessionId: string | null) =>
  sessionId ? (`/session/${sessionId}/camera` as const) : '/start';
