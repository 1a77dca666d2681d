import Type, { type Static } from 'typebox';
import { DateSchema, InstantSchema, Nullable } from './common.schema';

const AppleSetupSchema = Type.Object({
  redirect: Nullable(
    Type.Object(
      { clientId: Type.String(), authorizeUrl: Type.String(), redirectUri: Type.String() },
      { description: "Apple's redirect flow, for Android and the web; null without a Services ID" },
    ),
  ),
});
export type AppleSetup = Static<typeof AppleSetupSchema>;

export const MetaSchema = Type.Object({
  lastRefreshedAt: Nullable(InstantSchema),
  recordDate: Nullable(DateSchema),
  restaurantCount: Type.Integer(),
  catalogFormat: Type.Integer({ description: 'The format of the /catalog routes' }),
  catalogVersion: Nullable(Type.String({ description: 'Null before the first import' })),
  source: Type.String(),
  notice: Nullable(Type.String({ description: 'A line about the data for the app to show' })),
  publicUrl: Type.String({ description: 'The origin of shared links' }),
  features: Type.Object({
    mail: Type.Boolean(),
    apple: Nullable(AppleSetupSchema),
  }),
});
export type Meta = Static<typeof MetaSchema>;
