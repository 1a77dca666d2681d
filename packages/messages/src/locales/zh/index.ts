import about from './about.json' with { type: 'json' };
import account from './account.json' with { type: 'json' };
import common from './common.json' with { type: 'json' };
import cuisines from './cuisines.json' with { type: 'json' };
import detail from './detail.json' with { type: 'json' };
import errors from './errors.json' with { type: 'json' };
import favorites from './favorites.json' with { type: 'json' };
import feed from './feed.json' with { type: 'json' };
import filters from './filters.json' with { type: 'json' };
import format from './format.json' with { type: 'json' };
import hours from './hours.json' with { type: 'json' };
import mail from './mail.json' with { type: 'json' };
import record from './record.json' with { type: 'json' };
import report from './report.json' with { type: 'json' };
import results from './results.json' with { type: 'json' };
import search from './search.json' with { type: 'json' };
import updates from './updates.json' with { type: 'json' };
import violations from './violations.json' with { type: 'json' };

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
