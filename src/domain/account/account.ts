import { AppError } from '../AppError';
import type { Photo } from '../photos/photo';
import { parseLine } from '../text';

export const MAX_DISPLAY_NAME_LENGTH = 80;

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

export interface Session {
  account: Account;
  sessionToken: string;
}

/** A 401 makes a session `expired`. */
export type SessionStatus = 'active' | 'expired' | 'signedOut';

export interface SignInRequest {
  serverUrl: string;
  email: string;
}

export interface AccountUsage {
  folderCount: number;
  photoCount: number;
  /** The part of `photoCount` that other people uploaded. */
  crewPhotoCount: number;
  bytes: number;
  quotaBytes: number;
}

export function isSameAccount(a: Account, b: Account): boolean {
  return a.serverUrl === b.serverUrl && a.user.id === b.user.id;
}

export function isSamePerson(a: Account, b: Account): boolean {
  return a.serverUrl === b.serverUrl && a.user.email === b.user.email;
}

/** `user` is null before the first sign-in. */
export function buildUploaderFields(user: User | null): Pick<Photo, 'uploaderId' | 'uploaderName'> {
  return user === null
    ? { uploaderId: null, uploaderName: null }
    : { uploaderId: user.id, uploaderName: user.displayName || user.email };
}

export function parseDisplayName(input: string): string {
  const name = parseLine(input, MAX_DISPLAY_NAME_LENGTH);
  if (name === '') {
    throw new AppError('name_empty', 'displayName is empty after trimming');
  }
  return name;
}
