export const LINK_LIFETIMES_IN_DAYS = [7, 30, null] as const;

/** Null for a link that never expires. */
export type LinkLifetimeInDays = (typeof LINK_LIFETIMES_IN_DAYS)[number];

export interface ShareLink {
  id: string;
  url: string;
  createdAt: number;
  expiresAt: number | null;
}

export interface Member {
  /** The membership's id. The owner has none. */
  id: string | null;
  /** The listed folder, or the ancestor whose share includes it. */
  folderId: string;
  /** Null until the invite is accepted. */
  userId: string | null;
  email: string;
  displayName: string | null;
  role: 'owner' | 'crew';
  status: 'pending' | 'active';
  createdAt: number;
  joinedAt: number | null;
}

/** An invite that waits for the user's answer. */
export interface Invite {
  /** The membership's id. */
  id: string;
  folderId: string;
  folderName: string;
  ownerName: string;
  ownerEmail: string;
  createdAt: number;
}

export function getMemberName({ displayName, email }: Member): string {
  return displayName === null || displayName === '' ? email : displayName;
}
