import { hash } from 'node:crypto';

export const fingerprint = (text: string): string => hash('sha1', text, 'base64url').slice(0, 16);
