import about from './about.json';
import account from './account.json';
import common from './common.json';
import cuisines from './cuisines.json';
import detail from './detail.json';
import errors from './errors.json';
import favorites from './favorites.json';
import feed from './feed.json';
import filters from './filters.json';
import format from './format.json';
import hours from './hours.json';
import mail from './mail.json';
import record from './record.json';
import report from './report.json';
import results from './results.json';
import search from './search.json';
import updates from './updates.json';
import violations from './violations.json';

export default {
  about,
  account,
  common,
  cuisines,
  detail,
  errors,
  favorites,
  feed,
  filters,
  format,
  hours,
  mail,
  record,
  report,
  results,
  search,
  updates,
  violations,
};
