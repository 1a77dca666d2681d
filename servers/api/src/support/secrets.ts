import { hash, randomBytes } from 'node:crypto';

export const newToken = () => randomBytes(32).toString('base64url');

export const sha256 = (text: string) => hash('sha256', text);
