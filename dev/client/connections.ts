import { deleteApp, getApps } from 'firebase/app';

/** Disconnects every client. Firestore logs an error per open stream when the emulator stops. */
export async function closeConnections(): Promise<void> {
  await Promise.all(getApps().map(deleteApp));
}
