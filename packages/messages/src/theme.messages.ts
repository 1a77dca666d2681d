import type { Pest, Theme } from '@placard/domain';
import { formatList, joinWithCommas } from './list.messages';
import type { Translate } from './translator';

export const formatTheme = (t: Translate, theme: Theme) => t(`report.themes.${theme}`);

const listInlineLabels = (t: Translate, themes: Theme[]) =>
  themes.map(theme => formatTheme(t, theme).toLowerCase());

/** "sewage, rats" */
export const formatThemeList = (t: Translate, themes: Theme[]) =>
  joinWithCommas(t, listInlineLabels(t, themes));

/** "rats", "rats and mice", "rats, mice and roaches" */
export const formatPests = (t: Translate, pests: Pest[]) =>
  formatList(t, listInlineLabels(t, pests));
