import Type, { type Static } from 'typebox';
import { LANGUAGES } from '../core';
import { InstantSchema, Nullable, OneOf } from './common.schema';

// These bound the size only. The rules that forms share are in input.rules.ts.
const Email = Type.String({ maxLength: 1000 });
const Password = Type.String({ maxLength: 1000, description: '8 characters to 72 bytes' });
const Token = Type.String({ minLength: 1, maxLength: 200 });

export const UserSchema = Type.Object({
  id: Type.String(),
  email: Nullable(Type.String({ description: 'Null when Apple gave no verified address' })),
  emailConfirmed: Type.Boolean(),
  alerts: Type.Boolean({ description: 'Asked for; they are sent once the address is confirmed' }),
  usesApple: Type.Boolean(),
  language: OneOf(LANGUAGES),
  createdAt: InstantSchema,
});
export type User = Static<typeof UserSchema>;

export const SessionSchema = Type.Object({
  token: Type.String(),
  user: UserSchema,
  passwordRemoved: Type.Optional(
    Type.Boolean({
      description: 'This Apple sign-in removed a password whose address was never proved',
    }),
  ),
});
export type Session = Static<typeof SessionSchema>;

export const CredentialsSchema = Type.Object({ email: Email, password: Password });
export type Credentials = Static<typeof CredentialsSchema>;

export const AppleCredentialSchema = Type.Object({
  identityToken: Type.String({ maxLength: 8000 }),
  nonce: Type.String({ minLength: 1, maxLength: 200, description: 'Raw; Apple got its SHA-256' }),
  authorizationCode: Type.Optional(Nullable(Type.String({ pattern: '^[ -~]{0,1000}$' }))),
});
export type AppleCredential = Static<typeof AppleCredentialSchema>;

export const AppleNotificationSchema = Type.Object({ payload: Type.String({ maxLength: 8000 }) });

export const ResetRequestSchema = Type.Object({
  email: Email,
  language: Type.Optional(OneOf(LANGUAGES)),
});
export type ResetRequest = Static<typeof ResetRequestSchema>;

export const LanguageChoiceSchema = Type.Object({ language: OneOf(LANGUAGES) });

export const NewPasswordSchema = Type.Object({ token: Token, password: Password });
export type NewPassword = Static<typeof NewPasswordSchema>;

export const MailedTokenSchema = Type.Object({ token: Token });

export const AlertsSchema = Type.Object({ enabled: Type.Boolean() });

export const FeedbackSchema = Type.Object({
  id: Type.Optional(
    Type.String({
      pattern: '^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$',
      description: 'A UUID made by the sender, so that a retry replaces the earlier text',
    }),
  ),
  message: Type.String({ description: '10 to 2,000 characters, without the space around them' }),
  replyEmail: Type.Optional(Nullable(Email)),
  appVersion: Type.Optional(Nullable(Type.String({ pattern: '^[ -~]{0,100}$' }))),
  restaurantId: Type.Optional(Nullable(Type.String({ pattern: '^\\d{1,20}$' }))),
});
export type Feedback = Static<typeof FeedbackSchema>;
