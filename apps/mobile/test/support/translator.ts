import { createTranslator } from '@placard/messages';
import en from '@placard/messages/locales/en';

export const t = createTranslator('en', en);
