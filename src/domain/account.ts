export interface User {
  id: string;
  email: string;
  /** Empty until the user has chosen one. */
  displayName: string;
  createdAt: number;
}

/** The account that the phone's library belongs to. It outlasts a sign-out. */
export interface Account {
  serverUrl: string;
  user: User;
}

/** The person using this phone, as the permission rules see them. */
export interface Actor {
  /** Null until the first sign-in. */
  userId: string | null;
  isSignedIn: boolean;
}
